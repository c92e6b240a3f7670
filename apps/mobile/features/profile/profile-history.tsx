import { orientMatches, summarizeRecord, type AthleteHistory } from "@set-a-set/domain";
import { YStack } from "@set-a-set/ui";
import { useMemo, type ReactNode } from "react";
import { MyRecordCard } from "@/features/me/my-record-card";
import { RatingGraph } from "@/features/rating-graph/rating-graph";
import { ProfileLinks } from "./profile-links";
import { RecordCard } from "./record-card";

/** The record, links and graph of a profile, which need the athlete's history. */
export function ProfileHistory({ history }: { history: AthleteHistory }): ReactNode {
  const { athlete, matches } = history;
  const histories = useMemo(() => [history], [history]);
  const record = useMemo(
    () => summarizeRecord(orientMatches(matches, athlete.id)),
    [matches, athlete.id],
  );

  return (
    <YStack gap="$5">
      <YStack gap="$2">
        <RecordCard career={record} recent={record.recent} />
        <ProfileLinks athleteId={athlete.id} />
        <MyRecordCard athlete={athlete} />
      </YStack>
      <RatingGraph histories={histories} />
    </YStack>
  );
}
