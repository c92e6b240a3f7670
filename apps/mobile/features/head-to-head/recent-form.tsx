import { parseForm, shortenPersonName, type AthleteRow } from "@set-a-set/domain";
import { RowsCard, Section, StaticRow, Text, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormStrip } from "@/components/form-strip";
import { formatRecord } from "@/lib/language/formatters";

export function RecentForm({ athletes }: { athletes: readonly AthleteRow[] }): ReactNode {
  const { t } = useTranslation("profile");
  return (
    <Section title={t("recent")}>
      <RowsCard>
        {athletes.map((athlete) => {
          const recent = parseForm(athlete.form);
          return (
            <StaticRow key={athlete.id} gap="$1">
              <YStack flex={1} gap="$1">
                <Text variant="small" strong>
                  {shortenPersonName(athlete.name)}
                </Text>
                <FormStrip results={recent.results} />
              </YStack>
              <Text variant="heading" numeric>
                {formatRecord(recent)}
              </Text>
            </StaticRow>
          );
        })}
      </RowsCard>
    </Section>
  );
}
