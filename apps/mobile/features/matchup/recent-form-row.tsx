import { parseForm, type AthleteRow } from "@set-a-set/domain";
import { StaticRow, Text, XStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormStrip } from "@/components/form-strip";
import { formatRecord } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import { StatusRow } from "./status-row";

interface RecentFormRowProps {
  title: string;
  athlete: AthleteRow;
}

/** The athlete's last ten results, with the date of the newest. */
export function RecentFormRow({ title, athlete }: RecentFormRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { form, lastPlayedOn } = athlete;
  if (lastPlayedOn === null) return <StatusRow title={title} status={t("athlete.noMatches")} />;
  const recent = parseForm(form);
  return (
    <StaticRow flexDirection="column" alignItems="stretch" gap={6}>
      <XStack alignItems="center" gap="$2">
        <XStack flex={1} alignItems="baseline" flexWrap="wrap" columnGap="$2">
          <Text variant="small" strong>
            {title}
          </Text>
          <Text variant="caption" muted>
            {t("athlete.lastPlayed", { date: formatDay(lastPlayedOn) })}
          </Text>
        </XStack>
        <Text variant="heading" numeric>
          {formatRecord(recent)}
        </Text>
      </XStack>
      <FormStrip results={recent.results} />
    </StaticRow>
  );
}
