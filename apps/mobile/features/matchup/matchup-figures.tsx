import { estimateMatch, shortenPersonName, type AthleteRow } from "@set-a-set/domain";
import { RowsCard, Section, Text } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useGroupSheet } from "@/lib/records";
import { CommonOpponentsRow } from "./common-opponents-row";
import { EstimateRow } from "./estimate-row";
import { EventLevelChip } from "./event-level-chip";
import { useMatchup } from "./use-matchup";

interface MatchupFiguresProps {
  athlete: AthleteRow;
  opponent: AthleteRow;
}

/** A section with the chance and points of `athlete`, and the common opponents. */
export function MatchupFigures({ athlete, opponent }: MatchupFiguresProps): ReactNode {
  const { t } = useTranslation("matchup");
  const { eventLevel } = useGroupSheet();
  const matchup = useMatchup(athlete.id, opponent.id);
  return (
    <Section title={t("estimate.title")} action={<EventLevelChip />}>
      <RowsCard>
        <EstimateRow
          title={t("estimate.subject", { name: athlete.name })}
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
  );
}
