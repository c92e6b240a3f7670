import {
  orientMatches,
  summarizeCompetitions,
  summarizeRecord,
  type AthleteHistory,
} from "@set-a-set/domain";
import { RowsCard, Section, YStack } from "@set-a-set/ui";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CompetitionHeader } from "@/features/matches/competition-header";
import { MyRecordCard } from "@/features/me/my-record-card";
import { RatingGraph } from "@/features/rating-graph/rating-graph";
import { AbsoluteRankings } from "./absolute-rankings";
import { ProfileLinks } from "./profile-links";
import { RecordCard } from "./record-card";

/** The part of a profile that needs the athlete's history. */
export function ProfileHistory({ history }: { history: AthleteHistory }): ReactNode {
  const { t } = useTranslation("profile");
  const { athlete } = history;
  const histories = useMemo(() => [history], [history]);
  const { record, lastCompetition } = useMemo(() => {
    const matches = orientMatches(history.matches, history.athlete.id);
    const lastCompetitionId = history.matches[0]?.competitionId;
    const lastMatches = matches.filter(({ match }) => match.competitionId === lastCompetitionId);
    return {
      record: summarizeRecord(matches),
      lastCompetition: summarizeCompetitions(lastMatches)[0],
    };
  }, [history]);

  return (
    <YStack gap="$5">
      <YStack gap="$2">
        <RecordCard career={record} recent={record.recent} />
        <ProfileLinks athleteId={athlete.id} />
        <MyRecordCard athlete={athlete} />
      </YStack>
      <RatingGraph histories={histories} />
      {lastCompetition && (
        <Section title={t("lastCompetition")}>
          <RowsCard>
            <CompetitionHeader summary={lastCompetition} showsResults backgroundColor="$surface" />
          </RowsCard>
        </Section>
      )}
      <AbsoluteRankings entries={history.absoluteRankings} />
    </YStack>
  );
}
