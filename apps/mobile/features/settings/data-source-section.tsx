import { Card, Divider, Section, Text, XStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDataUpdatedAt } from "@/lib/api/use-data-updated-at";
import { useFormatters } from "@/lib/language/use-formatters";

export function DataSourceSection(): ReactNode {
  const { t } = useTranslation("settings");
  const { formatDateTime } = useFormatters();
  const lastSyncAt = useDataUpdatedAt();
  return (
    <Section title={t("source.title")}>
      <Card>
        <XStack justifyContent="space-between" columnGap="$3" flexWrap="wrap">
          <Text strong>{t("source.lastSync")}</Text>
          <Text>{lastSyncAt === null ? t("source.neverSynced") : formatDateTime(lastSyncAt)}</Text>
        </XStack>
        <Divider />
        <Text variant="small" muted>
          {t("source.description")}
        </Text>
        <Text variant="small" muted>
          {t("source.independence")}
        </Text>
      </Card>
    </Section>
  );
}
