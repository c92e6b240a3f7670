import { Button, Column, Icon, Text, View } from "@set-a-set/ui";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWriteFailure } from "@/lib/records";

/** Stays on screen for as long as a follow, note or preference exists only in memory. */
export function WriteFailureBanner(): ReactNode {
  const { t } = useTranslation(["offline", "common"]);
  const { hasWriteFailed, retryWrite } = useWriteFailure();
  if (!hasWriteFailed) return null;
  return (
    <View role="alert" aria-live="assertive" backgroundColor="$lossSoft">
      <Column
        flexDirection="row"
        alignItems="center"
        gap="$2"
        paddingHorizontal="$4"
        paddingVertical="$1"
      >
        <Icon icon={TriangleAlert} color="loss" size={16} />
        <Text variant="caption" strong color="$loss" flex={1}>
          {t("writeFailed")}
        </Text>
        <Button
          variant="plain"
          label={t("common:actions.retry")}
          onPress={() => void retryWrite()}
        />
      </Column>
    </View>
  );
}
