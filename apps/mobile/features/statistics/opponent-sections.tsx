import { listBestWins, listRivals } from "@set-a-set/domain";
import { Icon, RowsCard, Section, StaticRow, Touchable } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { MatchRow } from "@/features/matches/match-row";
import { RecordBadge } from "@/features/matchup/record-badge";
import { AthleteLink } from "@/features/profile/athlete-link";
import { formatRecord } from "@/lib/language/formatters";
import { getMatchesHref } from "@/lib/routing/hrefs";
import type { StatisticsScope } from "./statistics-scope";

const ROW_COUNT = 5;

export function BestWinsSection({ scope }: { scope: StatisticsScope }): ReactNode {
  const { t } = useTranslation("statistics");
  const bestWins = listBestWins(scope.matches).slice(0, ROW_COUNT);
  if (bestWins.length === 0) return null;
  return (
    <Section title={t("bestWins")}>
      <RowsCard>
        {bestWins.map((entry) => (
          <MatchRow key={entry.match.id} entry={entry} />
        ))}
      </RowsCard>
    </Section>
  );
}

export function RivalsSection({ scope }: { scope: StatisticsScope }): ReactNode {
  const { t } = useTranslation("statistics");
  const { athleteId, season, matches } = scope;
  const rivals = listRivals(matches).slice(0, ROW_COUNT);
  if (rivals.length === 0) return null;
  return (
    <Section title={t("rivals.title")}>
      <RowsCard>
        {rivals.map(({ opponentId, opponentName, ...record }) => (
          <StaticRow key={opponentId} justifyContent="space-between" paddingVertical={6}>
            <AthleteLink athlete={{ id: opponentId, name: opponentName }} />
            <RouteLink href={getMatchesHref(athleteId, { season, opponent: opponentId })}>
              <Touchable
                aria-label={t("rivals.record", {
                  record: formatRecord(record),
                  name: opponentName,
                })}
                flexDirection="row"
                alignItems="center"
                gap="$1"
              >
                <RecordBadge record={record} />
                <Icon icon={ChevronRight} color="muted" size={18} />
              </Touchable>
            </RouteLink>
          </StaticRow>
        ))}
      </RowsCard>
    </Section>
  );
}
