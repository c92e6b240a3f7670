import { useAthleteWeeks, useSavedDataNotice } from "@set-a-set/api-client";
import { summarizeWeek, type WeekDigest } from "@set-a-set/domain";
import { CardsSkeleton, RowsCard, Section, Text } from "@set-a-set/ui";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import Mountain from "lucide-react-native/icons/mountain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChangeIndicator } from "@/components/change-indicator";
import { Deferred } from "@/components/deferred";
import { formatRecord } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import { useFollows } from "@/lib/records";
import { DigestLine } from "./digest-line";

const SKELETON = <CardsSkeleton heights={[220]} />;

function DigestCard({ digest }: { digest: WeekDigest }): ReactNode {
  const { t } = useTranslation("home", { keyPrefix: "digest" });
  const { formatDayOfMonth } = useFormatters();
  const { playedSince, appearances, moves, promotions, peaks } = digest;

  if ([appearances, moves, promotions, peaks].every((entries) => entries.length === 0)) {
    return (
      <Text variant="small" muted>
        {t("empty")}
      </Text>
    );
  }
  return (
    <RowsCard>
      <DigestLine
        icon={CalendarCheck}
        title={t("appearances", { date: formatDayOfMonth(playedSince) })}
        entries={appearances.map(({ athlete, record }) => ({
          athlete,
          detail: formatRecord(record),
          figure: formatRecord(record),
        }))}
      />
      <DigestLine
        icon={ArrowUpDown}
        title={t("moves")}
        entries={moves.map(({ athlete, change }) => ({
          athlete,
          detail: <ChangeIndicator change={change} variant="small" fontWeight="700" />,
          figure: <ChangeIndicator change={change} variant="heading" fontWeight="700" />,
        }))}
      />
      <DigestLine
        icon={ChevronsUp}
        title={t("promotions")}
        entries={promotions.map(({ athlete, previousCategory }) => ({
          athlete,
          detail: t("promotion", { category: athlete.category }),
          caption: t("categoryChange", { from: previousCategory, to: athlete.category }),
        }))}
      />
      <DigestLine
        icon={Mountain}
        title={t("peaks")}
        entries={peaks.map(({ athlete, previousPeak }) => ({
          athlete,
          detail: String(athlete.rating),
          caption: t("previousPeak", { rating: previousPeak }),
        }))}
      />
    </RowsCard>
  );
}

export function WeekDigestSection(): ReactNode {
  const { t } = useTranslation("home", { keyPrefix: "digest" });
  // A follow with no name is a hidden athlete, who has no history.
  const follows = useFollows().filter(({ name }) => name !== null);
  const weeks = useAthleteWeeks(follows.map(({ athleteId }) => athleteId));
  const { isOffline } = useSavedDataNotice();
  const awaitsDownloads = weeks?.length === 0 && follows.length > 0 && !isOffline;
  if (!weeks || awaitsDownloads) return <Section title={t("title")}>{SKELETON}</Section>;

  const digest = summarizeWeek(weeks);
  if (!digest) return null;
  return (
    <Section title={t("title")}>
      <Deferred fallback={SKELETON}>
        <DigestCard digest={digest} />
      </Deferred>
      {weeks.length < follows.length && (
        <Text variant="caption" muted>
          {t("partial", { saved: weeks.length, total: follows.length })}
        </Text>
      )}
    </Section>
  );
}
