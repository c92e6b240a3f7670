import { orientMatches, summarizeCompetitions, type AthleteHistory } from "@set-a-set/domain";
import { RowsCard, Section } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CompetitionHeader } from "@/features/matches/competition-header";
import { CompetitionResults } from "@/features/matches/competition-results";

export function LastCompetition({ history }: { history: AthleteHistory }): ReactNode {
  const { t } = useTranslation("profile");
  const { athlete, matches } = history;
  const lastMatches = matches.filter((match) => match.competitionId === matches[0]?.competitionId);
  const [summary] = summarizeCompetitions(orientMatches(lastMatches, athlete.id));
  if (!summary) return null;
  return (
    <Section title={t("lastCompetition")}>
      <RowsCard>
        <CompetitionHeader
          competition={summary.competition}
          eventCategory={summary.participations[0]?.eventCategory}
          backgroundColor="$surface"
        >
          <CompetitionResults summary={summary} />
        </CompetitionHeader>
      </RowsCard>
    </Section>
  );
}
