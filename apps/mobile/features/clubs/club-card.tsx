import type { Club, ClubProfile, ClubRank } from "@set-a-set/domain";
import { TableCard, Text, Touchable, XStack, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { getRankingHref } from "@/features/ranking/ranking-params";
import { joinDetails } from "@/lib/language/formatters";

function RankLink({ club, rank }: { club: Club; rank: ClubRank }): ReactNode {
  const { t } = useTranslation(["clubs", "common"]);
  const { gender, meanRating, nationalPosition, statePosition } = rank;
  return (
    <RouteLink href={getRankingHref({ view: "clubs", gender })}>
      <Touchable flexGrow={1} flexBasis={120} justifyContent="flex-start">
        <Text variant="small" strong color="$onTableMuted">
          {t(`common:gender.${gender}`)}
        </Text>
        <Text variant="figure" numeric color="$onTable">
          {t("rank.position", { position: nationalPosition })}
          <Text variant="small" letterSpacing={0} color="$onTable">{` ${t("rank.inBrazil")}`}</Text>
        </Text>
        {statePosition !== null && (
          <Text variant="small" strong color="$onTable">
            {t("rank.inState", { position: statePosition, state: club.state })}
          </Text>
        )}
        <Text variant="small" color="$onTableMuted">
          {t("rank.mean", { meanRating })}
        </Text>
      </Touchable>
    </RouteLink>
  );
}

export function ClubCard({ club, ranks }: Pick<ClubProfile, "club" | "ranks">): ReactNode {
  const { t } = useTranslation("clubs");
  const location = joinDetails(club.city, club.state);
  return (
    <TableCard>
      <YStack>
        <Text variant="title" role="heading" aria-level={2} color="$onTable">
          {club.name}
        </Text>
        {location !== "" && (
          <Text variant="small" color="$onTableMuted">
            {location}
          </Text>
        )}
      </YStack>
      {ranks.length > 0 && (
        <XStack flexWrap="wrap" gap="$3">
          {ranks.map((rank) => (
            <RankLink key={rank.gender} club={club} rank={rank} />
          ))}
        </XStack>
      )}
      <Text variant="caption" color="$onTableMuted">
        {t(ranks.length > 0 ? "rank.explanation" : "rank.unranked")}
      </Text>
    </TableCard>
  );
}
