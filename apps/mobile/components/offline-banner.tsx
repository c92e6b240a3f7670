import { useSavedDataNotice } from "@set-a-set/api-client";
import { Icon, Text, XStack } from "@set-a-set/ui";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/lib/language/use-formatters";

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { isOffline, savedAt } = useSavedDataNotice();
  if (!isOffline) return null;
  return (
    <XStack
      role="status"
      aria-live="polite"
      alignItems="center"
      justifyContent="center"
      gap="$2"
      paddingHorizontal="$4"
      paddingVertical="$2"
      backgroundColor="$warningSoft"
    >
      <Icon icon={WifiOff} color="warning" size={16} />
      <Text variant="caption" strong color="$warning" flexShrink={1}>
        {savedAt === null
          ? t("banner.offline")
          : t("banner.savedOn", { date: formatDateTime(savedAt) })}
      </Text>
    </XStack>
  );
}
