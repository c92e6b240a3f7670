import { Text } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDataUpdatedAt } from "@/lib/api/use-data-updated-at";
import { useFormatters } from "@/lib/language/use-formatters";

export function DataUpdated(): ReactNode {
  const { t } = useTranslation("home");
  const { formatDateTime } = useFormatters();
  const updatedAt = useDataUpdatedAt();
  return (
    // The line keeps its height while empty, so that nothing moves when the date arrives.
    <Text variant="caption" muted minHeight={16} marginTop={-8}>
      {updatedAt && t("dataUpdated", { date: formatDateTime(updatedAt) })}
    </Text>
  );
}
