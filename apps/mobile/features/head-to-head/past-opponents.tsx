import {
  listOpponents,
  orientMatches,
  type AthleteHistory,
  type OpponentRecord,
} from "@set-a-set/domain";
import { Avatar, EmptyState, ListRow, RowsCard, Section, Text, YStack } from "@set-a-set/ui";
import Swords from "lucide-react-native/icons/swords";
import { memo, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoteMark } from "@/components/note-mark";
import { PagedRows } from "@/components/paged-rows";
import { RouteLink } from "@/components/route-link";
import { RecordBadge } from "@/features/matchup/record-badge";
import { useFormatters } from "@/lib/language/use-formatters";
import { getHeadToHeadHref } from "@/lib/routing/hrefs";

interface OpponentRowProps {
  athleteId: string;
  opponent: OpponentRecord;
}

const OpponentRow = memo(function OpponentRow({
  athleteId,
  opponent,
}: OpponentRowProps): ReactNode {
  const { t } = useTranslation("matchup");
  const { formatDay } = useFormatters();
  const [lastMeeting] = opponent.matches;
  return (
    <RouteLink href={getHeadToHeadHref(athleteId, opponent.opponentId)}>
      <ListRow>
        <Avatar name={opponent.opponentName} />
        <YStack flex={1} gap="$0.5">
          <Text strong>{opponent.opponentName}</Text>
          {lastMeeting && (
            <Text variant="caption" muted>
              {t("lastMeeting", { date: formatDay(lastMeeting.match.date) })}
            </Text>
          )}
        </YStack>
        <NoteMark athleteId={opponent.opponentId} />
        <RecordBadge record={opponent} />
      </ListRow>
    </RouteLink>
  );
});

/** The athlete's opponents, most recently met first. */
export function PastOpponents({ history }: { history: AthleteHistory }): ReactNode {
  const { t } = useTranslation("headToHead");
  const { athlete, matches } = history;
  const opponents = useMemo(
    () => listOpponents(orientMatches(matches, athlete.id)),
    [matches, athlete.id],
  );
  if (opponents.length === 0) {
    return (
      <EmptyState icon={Swords} title={t("prompt.title")} description={t("prompt.description")} />
    );
  }
  return (
    <Section title={t("pastOpponents")}>
      <RowsCard>
        <PagedRows
          items={opponents}
          renderRow={(opponent) => (
            <OpponentRow key={opponent.opponentId} athleteId={athlete.id} opponent={opponent} />
          )}
        />
      </RowsCard>
    </Section>
  );
}
