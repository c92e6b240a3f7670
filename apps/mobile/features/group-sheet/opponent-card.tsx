import { estimateMatch, shortenPersonName, type AthleteRow } from "@set-a-set/domain";
import { RowsCard, Text, Touchable, View, XStack, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { WeeklyChange } from "@/components/weekly-change";
import { CommonOpponentsRow } from "@/features/matchup/common-opponents-row";
import { EstimateRow } from "@/features/matchup/estimate-row";
import { RecentFormRow } from "@/features/matchup/recent-form-row";
import { useMatchup } from "@/features/matchup/use-matchup";
import { NoteEditor } from "@/features/notes/note-editor";
import { joinDetails } from "@/lib/language/formatters";
import { useGroupSheet } from "@/lib/records";
import { getAthleteHref, getClubHref } from "@/lib/routing/hrefs";
import { MeetingRows } from "./meeting-rows";

function Affiliation({ athlete: { state, club } }: { athlete: AthleteRow }): ReactNode {
  const text = (
    <Text variant="caption" color={club ? "$accent" : "$muted"} textAlign="right" numberOfLines={2}>
      {joinDetails(state, club?.name)}
    </Text>
  );
  if (!club) return <View flex={1}>{text}</View>;
  return (
    <RouteLink href={getClubHref(club.id)}>
      <Touchable flex={1}>{text}</Touchable>
    </RouteLink>
  );
}

function OpponentHeader({ opponent, action }: Omit<OpponentCardProps, "me">): ReactNode {
  const { t } = useTranslation();
  return (
    <YStack paddingLeft="$4" paddingBottom="$1" backgroundColor="$accentSoft">
      <XStack alignItems="flex-start" paddingRight="$1">
        <RouteLink href={getAthleteHref(opponent.id)}>
          <Touchable flex={1} paddingTop="$2">
            <Text variant="heading" role="heading" aria-level={2}>
              {opponent.name}
            </Text>
          </Touchable>
        </RouteLink>
        <View paddingTop="$1">{action}</View>
      </XStack>
      <XStack alignItems="center" gap="$2" paddingRight="$4">
        <Text variant="figure" numeric>
          {opponent.rating}
        </Text>
        <YStack>
          <WeeklyChange athlete={opponent} />
          {opponent.active && (
            <Text variant="caption" muted>
              {t("change.thisWeek")}
            </Text>
          )}
        </YStack>
        <Affiliation athlete={opponent} />
      </XStack>
    </YStack>
  );
}

interface OpponentCardProps {
  me: AthleteRow;
  opponent: AthleteRow;
  /** An icon button beside the name. */
  action: ReactNode;
}

export function OpponentCard({ me, opponent, action }: OpponentCardProps): ReactNode {
  const { t } = useTranslation(["groupSheet", "common"]);
  const { eventLevel } = useGroupSheet();
  const matchup = useMatchup(me.id, opponent.id);
  return (
    <RowsCard role="region" aria-label={opponent.name}>
      <OpponentHeader opponent={opponent} action={action} />
      <EstimateRow
        title={t("estimates")}
        estimate={estimateMatch(me.rating, opponent.rating, eventLevel)}
      />
      <RecentFormRow title={t("common:athlete.lastTen")} athlete={opponent} />
      <MeetingRows myId={me.id} opponentId={opponent.id} matchup={matchup} />
      <CommonOpponentsRow
        matchup={matchup}
        athleteLabel={t("common:athlete.me")}
        opponentLabel={shortenPersonName(opponent.name)}
      />
      <View padding="$4" paddingTop={10}>
        <NoteEditor athlete={opponent} />
      </View>
    </RowsCard>
  );
}
