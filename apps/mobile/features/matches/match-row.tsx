import { isCountedMatch, type AthleteMatch } from "@set-a-set/domain";
import { Badge, ListRow, StaticRow, Text, XStack, YStack, type BadgeTone } from "@set-a-set/ui";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoteMark } from "@/components/note-mark";
import { RouteLink } from "@/components/route-link";
import { formatScore, formatSigned, joinDetails } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import { getAthleteHref, getCompetitionHref } from "@/lib/routing/hrefs";
import { getPointsColor } from "./points-color";
import { useMatchLabels } from "./use-match-labels";

interface MatchRowProps {
  entry: AthleteMatch;
  /** What the row names and opens. */
  subject?: "opponent" | "competition";
  showsEventCategory?: boolean;
}

function getResultTone({ match, result }: AthleteMatch): BadgeTone {
  if (!isCountedMatch(match)) return "neutral";
  return result === "W" ? "win" : "loss";
}

/** Each set is its own element, because one text would wrap at the dash inside a set. */
function SetScores({ entry: { sets, match } }: { entry: AthleteMatch }): ReactNode {
  return (
    <XStack flexWrap="wrap">
      {sets.map(({ pointsFor, pointsAgainst }, index) => (
        <Text key={index} variant="small" muted={match.flagged}>
          {formatScore(pointsFor, pointsAgainst) + (index < sets.length - 1 ? ", " : "")}
        </Text>
      ))}
    </XStack>
  );
}

/** A full-width row for one match, read from the athlete's side. */
export const MatchRow = memo(function MatchRow({
  entry,
  subject = "opponent",
  showsEventCategory = false,
}: MatchRowProps): ReactNode {
  const { t } = useTranslation(["matches", "common"]);
  const { formatDay } = useFormatters();
  const { getPhaseLabel, getResultLabel, getFlagLabel } = useMatchLabels();
  const { match, athlete, opponent, result } = entry;
  const { title, href } =
    subject === "competition"
      ? {
          title: match.competition.name,
          href: getCompetitionHref(match.competitionId, match.eventCategory),
        }
      : {
          title: opponent.name ?? t("common:athlete.unnamed"),
          href: opponent.id === null ? null : getAthleteHref(opponent.id),
        };

  const content = (
    <>
      <Badge
        role="img"
        aria-label={getResultLabel(result)}
        tone={getResultTone(entry)}
        minWidth={28}
        paddingHorizontal={0}
      >
        {result ? t(`common:result.${result}`) : "–"}
      </Badge>
      <YStack flex={1} gap="$0.5">
        <Text variant={subject === "competition" ? "small" : "body"} strong>
          {title}
        </Text>
        {entry.sets.length > 0 && <SetScores entry={entry} />}
        {match.flagged && (
          <Text variant="caption" strong color="$warning">
            {getFlagLabel(match)}
          </Text>
        )}
        <Text variant="caption" muted>
          {joinDetails(
            formatDay(match.date),
            getPhaseLabel(match.phase),
            showsEventCategory && match.eventCategory,
            result === null && t("row.noWinner"),
          )}
        </Text>
      </YStack>
      {subject === "opponent" && opponent.id !== null && <NoteMark athleteId={opponent.id} />}
      <YStack alignItems="flex-end" gap="$0.5">
        <Text variant="heading" numeric>
          {match.walkover ? t("row.walkover") : formatScore(entry.setsFor, entry.setsAgainst)}
        </Text>
        {athlete.ratingChange !== null && (
          <Text variant="small" strong numeric color={getPointsColor(athlete.ratingChange)}>
            {t("row.points", { points: formatSigned(athlete.ratingChange) })}
          </Text>
        )}
        {opponent.ratingBefore !== null && (
          <Text variant="caption" muted numeric>
            {t("row.opponentRating", { rating: opponent.ratingBefore })}
          </Text>
        )}
      </YStack>
    </>
  );

  if (href === null) return <StaticRow alignItems="flex-start">{content}</StaticRow>;
  return (
    <RouteLink href={href}>
      <ListRow alignItems="flex-start">{content}</ListRow>
    </RouteLink>
  );
});
