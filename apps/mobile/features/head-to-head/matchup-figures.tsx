import { estimateMatch, shortenPersonName, type AthleteRow } from "@set-a-set/domain";
import { RowsCard, Section, Text } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CommonOpponentsRow } from "@/features/matchup/common-opponents-row";
import { EstimateRow } from "@/features/matchup/estimate-row";
import { EventLevelChip } from "@/features/matchup/event-level-chip";
import { RecentFormRow } from "@/features/matchup/recent-form-row";
import { useMatchup } from "@/features/matchup/use-matchup";
import { useGroupSheet } from "@/lib/records";

interface MatchupFiguresProps {
  athlete: AthleteRow;
  opponent: AthleteRow;
}

/** The chance and points of `athlete`, the common opponents, and both athletes' last ten. */
export function MatchupFigures({ athlete, opponent }: MatchupFiguresProps): ReactNode {
  const { t } = useTranslation(["matchup", "common"]);
  const { eventLevel } = useGroupSheet();
  const matchup = useMatchup(athlete.id, opponent.id);
  return (
    <>
      <Section title={t("estimate.title")} action={<EventLevelChip />}>
        <RowsCard>
          <EstimateRow
            title={t("estimate.subject", { name: shortenPersonName(athlete.name) })}
            estimate={estimateMatch(athlete.rating, opponent.rating, eventLevel)}
          />
          <CommonOpponentsRow
            matchup={matchup}
            athleteLabel={shortenPersonName(athlete.name)}
            opponentLabel={shortenPersonName(opponent.name)}
          />
        </RowsCard>
        <Text variant="caption" muted>
          {t("estimate.notice")}
        </Text>
      </Section>
      <Section title={t("common:athlete.lastTen")}>
        <RowsCard>
          {[athlete, opponent].map((row) => (
            <RecentFormRow key={row.id} title={shortenPersonName(row.name)} athlete={row} />
          ))}
        </RowsCard>
      </Section>
    </>
  );
}
