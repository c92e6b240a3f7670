import { Icon, ListRow, Text, YStack } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { useMatchup } from "@/features/matchup/use-matchup";
import { formatRecord } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import { useMe } from "@/lib/records";
import { getHeadToHeadHref } from "@/lib/routing/hrefs";

function RecordLink({ myId, opponentId }: { myId: string; opponentId: string }): ReactNode {
  const { t } = useTranslation(["me", "matchup"]);
  const { formatDay } = useFormatters();
  const { meetings } = useMatchup(myId, opponentId);
  if (!meetings) return null;
  const [lastMeeting] = meetings.matches;
  return (
    <RouteLink href={getHeadToHeadHref(myId, opponentId)}>
      <ListRow borderBottomWidth={0} borderRadius="$3" backgroundColor="$accentSoft">
        <YStack flex={1}>
          <Text strong>{t("record")}</Text>
          <Text variant="small" muted>
            {lastMeeting
              ? t("matchup:lastMeeting", { date: formatDay(lastMeeting.match.date) })
              : t("matchup:neverMet")}
          </Text>
        </YStack>
        {lastMeeting && (
          <Text variant="figure" numeric>
            {formatRecord(meetings)}
          </Text>
        )}
        <Icon icon={ChevronRight} color="muted" size={18} />
      </ListRow>
    </RouteLink>
  );
}

/** Shows the user's record against `athlete`. It is empty without a "me", and for "me". */
export function MyRecordCard({ athlete }: { athlete: { id: string } }): ReactNode {
  const me = useMe();
  if (!me || me.athleteId === athlete.id) return null;
  return <RecordLink myId={me.athleteId} opponentId={athlete.id} />;
}
