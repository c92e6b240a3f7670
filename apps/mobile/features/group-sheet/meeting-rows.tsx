import { Icon, ListRow, Text } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { MatchRow } from "@/features/matches/match-row";
import { RecordBadge } from "@/features/matchup/record-badge";
import { MissingHistoryRow } from "@/features/matchup/status-row";
import type { Matchup } from "@/features/matchup/use-matchup";
import { getHeadToHeadHref } from "@/lib/routing/hrefs";

interface MeetingRowsProps {
  myId: string;
  opponentId: string;
  matchup: Matchup;
}

/** The record of `myId` against `opponentId`, as a link to head-to-head, and their last meeting. */
export function MeetingRows({
  myId,
  opponentId,
  matchup: { meetings, isLoading },
}: MeetingRowsProps): ReactNode {
  const { t } = useTranslation(["groupSheet", "matchup"]);
  if (!meetings) return <MissingHistoryRow title={t("meetings")} isLoading={isLoading} />;
  const [lastMeeting] = meetings.matches;
  return (
    <>
      <RouteLink href={getHeadToHeadHref(myId, opponentId)}>
        <ListRow borderBottomWidth={lastMeeting ? 0 : 1}>
          <Text variant="small" strong flex={1}>
            {t("meetings")}
          </Text>
          {lastMeeting ? (
            <RecordBadge record={meetings} minWidth={72} />
          ) : (
            <Text variant="small" muted>
              {t("matchup:neverMet")}
            </Text>
          )}
          <Icon icon={ChevronRight} color="muted" size={18} />
        </ListRow>
      </RouteLink>
      {lastMeeting && <MatchRow entry={lastMeeting} subject="competition" />}
    </>
  );
}
