import { isPending } from "@set-a-set/api-client";
import { findMeetings } from "@set-a-set/domain";
import { Card, CardsSkeleton, RowsCard, Section, Text } from "@set-a-set/ui";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Deferred } from "@/components/deferred";
import { PagedRows } from "@/components/paged-rows";
import { ResourceView } from "@/components/resource-view";
import { MatchRow } from "@/features/matches/match-row";
import { NoteEditor } from "@/features/notes/note-editor";
import { useAthleteProfile } from "@/features/profile/use-athlete-profile";
import { RatingGraph } from "@/features/rating-graph/rating-graph";
import { useMe } from "@/lib/records";
import { MatchupFigures } from "./matchup-figures";
import { Scoreboard, type ScoreboardSide } from "./scoreboard";

const SKELETON_HEIGHTS = [200, 160, 160];
/** Keeps the estimates and the graph near the top for two athletes who meet often. */
const INITIAL_MEETING_COUNT = 5;

interface MeetingsProps {
  athleteId: string;
  opponentId: string;
}

/** Everything about two athletes. The history of either one is enough for their meetings. */
export function Meetings({ athleteId, opponentId }: MeetingsProps): ReactNode {
  const { t } = useTranslation(["headToHead", "matches"]);
  const isOpponentMe = useMe()?.athleteId === opponentId;
  const first = useAthleteProfile(athleteId);
  const second = useAthleteProfile(opponentId);
  const histories = useMemo(
    () => [first.history.data, second.history.data].filter((history) => history !== undefined),
    [first.history.data, second.history.data],
  );
  const meetings = useMemo(
    () => findMeetings(histories, athleteId, opponentId),
    [histories, athleteId, opponentId],
  );

  // A saved history can still name an athlete who has since been withdrawn.
  const withdrawn = [first.history, second.history].find(({ status }) => status === "not-found");
  if (withdrawn || !meetings) {
    return (
      <ResourceView
        resource={withdrawn ?? first.history}
        skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}
      >
        {() => null}
      </ResourceView>
    );
  }

  const [lastMeeting] = meetings.matches;
  const athlete: ScoreboardSide = {
    id: athleteId,
    name: first.athlete?.name ?? lastMeeting?.athlete.name ?? null,
    row: first.athlete,
  };
  const opponent: ScoreboardSide = {
    id: opponentId,
    name: second.athlete?.name ?? lastMeeting?.opponent.name ?? null,
    row: second.athlete,
  };
  const isHistoryPending = isPending(first.history) || isPending(second.history);

  return (
    <>
      <Scoreboard athlete={athlete} opponent={opponent} record={meetings} />
      {lastMeeting ? (
        <Section title={t("matches:matchCount", { count: meetings.matches.length })}>
          <RowsCard>
            <PagedRows
              items={meetings.matches}
              initialRowCount={INITIAL_MEETING_COUNT}
              renderRow={(entry) => (
                <MatchRow key={entry.match.id} entry={entry} subject="competition" />
              )}
            />
          </RowsCard>
        </Section>
      ) : (
        <Card>
          <Text strong textAlign="center">
            {t("neverMet")}
          </Text>
        </Card>
      )}
      <Deferred>
        {first.athlete && second.athlete && (
          <MatchupFigures athlete={first.athlete} opponent={second.athlete} />
        )}
        {histories.length === 2 && <RatingGraph histories={histories} />}
        {histories.length < 2 && !isHistoryPending && (
          <Text variant="small" muted>
            {t("graphUnavailable")}
          </Text>
        )}
        <NoteEditor athlete={isOpponentMe ? athlete : opponent} />
      </Deferred>
    </>
  );
}
