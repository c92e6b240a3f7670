import { useHistoryDownload } from "@set-a-set/api-client";
import {
  Button,
  Icon,
  MIN_TARGET_SIZE,
  ProgressBar,
  showToast,
  Text,
  Touchable,
  XStack,
  YStack,
} from "@set-a-set/ui";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const MAX_OFFLINE_ATHLETE_COUNT = 200;

/** Saves the histories of `athleteIds`. Renders nothing for an empty list or one over the limit. */
export function SaveForOffline({ athleteIds }: { athleteIds: readonly string[] }): ReactNode {
  const isWithinLimit = athleteIds.length > 0 && athleteIds.length <= MAX_OFFLINE_ATHLETE_COUNT;
  const { t } = useTranslation(["offline", "common"]);
  const download = useHistoryDownload(isWithinLimit ? athleteIds : []);
  const { progress, savedCount } = download;

  async function saveHistories(): Promise<void> {
    const { outcome, completedCount } = await download.startDownload();
    if (outcome === "saved" || outcome === "cancelled") return;
    // A toast, because the user may have left this screen.
    showToast(t(`download.${outcome}`, { completedCount, totalCount: athleteIds.length }));
  }

  if (progress) {
    const { completedCount, totalCount } = progress;
    return (
      <XStack alignItems="center" gap="$3" minWidth={220} flexGrow={1}>
        <YStack flex={1} gap="$1">
          <Text variant="caption" muted numeric>
            {t("download.progress", { completedCount, totalCount })}
          </Text>
          <ProgressBar label={t("download.saving")} fraction={completedCount / totalCount} />
        </YStack>
        <Button
          variant="plain"
          label={t("common:actions.cancel")}
          onPress={download.cancelDownload}
        />
      </XStack>
    );
  }
  if (!isWithinLimit) return null;

  if (savedCount === athleteIds.length) {
    return (
      <XStack role="status" minHeight={MIN_TARGET_SIZE} alignItems="center" gap="$2">
        <Icon icon={CircleCheck} color="win" size={18} />
        <Text strong color="$win" flexShrink={1}>
          {t("download.saved")}
        </Text>
      </XStack>
    );
  }

  return (
    <Touchable
      flexDirection="row"
      alignItems="center"
      justifyContent="flex-start"
      gap="$2"
      flexShrink={1}
      paddingHorizontal="$1"
      borderRadius="$3"
      onPress={() => void saveHistories()}
    >
      <Icon icon={Download} color="accent" size={18} />
      <YStack flexShrink={1}>
        <Text strong color="$accent">
          {t("download.start")}
        </Text>
        {savedCount > 0 && (
          <Text variant="caption" muted>
            {t("download.partial", { savedCount, totalCount: athleteIds.length })}
          </Text>
        )}
      </YStack>
    </Touchable>
  );
}
