import {
  MAX_CACHE_SIZE,
  useCacheUsage,
  useClearCache,
  useSavedDataNotice,
} from "@set-a-set/api-client";
import { Button, Card, ProgressBar, Section, showToast, Text, XStack, YStack } from "@set-a-set/ui";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/lib/language/use-formatters";

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;
const SECTION_NAMES = ["directory", "histories", "otherScreens"] as const;

function useSizeFormatter(): (byteCount: number) => string {
  const { formatDecimal, formatInteger } = useFormatters();
  return (byteCount) =>
    byteCount < MEGABYTE
      ? `${formatInteger(Math.ceil(byteCount / KILOBYTE))} kB`
      : `${formatDecimal(byteCount / MEGABYTE)} MB`;
}

interface UsageRowProps {
  name: (typeof SECTION_NAMES)[number];
  count: number | null;
  size: number;
}

function UsageRow({ name, count, size }: UsageRowProps): ReactNode {
  const { t } = useTranslation("settings");
  const { formatInteger } = useFormatters();
  const formatSize = useSizeFormatter();
  return (
    <XStack role="listitem" alignItems="center" gap="$3">
      <YStack flex={1}>
        <Text strong>{t(`savedData.${name}.title`)}</Text>
        <Text variant="small" muted>
          {count === null
            ? t("savedData.saved")
            : t(`savedData.${name}.count`, { count, formattedCount: formatInteger(count) })}
        </Text>
      </YStack>
      <Text numeric>{formatSize(size)}</Text>
    </XStack>
  );
}

export function SavedDataSection(): ReactNode {
  const { t } = useTranslation("settings");
  const formatSize = useSizeFormatter();
  const usage = useCacheUsage();
  const clearCache = useClearCache();
  const { isOffline } = useSavedDataNotice();

  function handleClear(): void {
    clearCache().then(
      () => showToast(t("savedData.cleared")),
      () => showToast(t("savedData.clearFailed")),
    );
  }

  return (
    <Section title={t("savedData.title")}>
      <Card>
        <XStack alignItems="baseline" gap="$2" flexWrap="wrap">
          <Text variant="figure" numeric>
            {formatSize(usage.totalSize)}
          </Text>
          <Text variant="small" muted>
            {t("savedData.limit", { size: formatSize(MAX_CACHE_SIZE) })}
          </Text>
        </XStack>
        <ProgressBar label={t("savedData.usage")} fraction={usage.totalSize / MAX_CACHE_SIZE} />
        <YStack role="list" gap="$3">
          {SECTION_NAMES.map((name) => (
            <UsageRow key={name} name={name} {...usage[name]} />
          ))}
        </YStack>
        {isOffline && (
          <Text variant="small" strong color="$warning">
            {t("savedData.clearOfflineWarning")}
          </Text>
        )}
        <Button icon={Trash} label={t("savedData.clear")} onPress={handleClear} />
        <Text variant="caption" muted textAlign="center">
          {t("savedData.clearDescription")}
        </Text>
      </Card>
    </Section>
  );
}
