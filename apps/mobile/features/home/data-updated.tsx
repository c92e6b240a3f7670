import { useLatestSync } from "@set-a-set/api-client";
import { Text } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/lib/language/use-formatters";
import { usePrefs } from "@/lib/records";

export function DataUpdated(): ReactNode {
  const { t } = useTranslation("home");
  const { formatDateTime } = useFormatters();
  const { lastSyncSeen } = usePrefs();
  const updatedAt = useLatestSync().data?.dataUpdatedAt ?? lastSyncSeen;
  return (
    // The line keeps its height while empty, so that nothing moves when the date arrives.
    <Text variant="caption" muted minHeight={16} marginTop={-8}>
      {updatedAt && t("dataUpdated", { date: formatDateTime(updatedAt) })}
    </Text>
  );
}
