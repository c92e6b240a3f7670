import type { Club, ClubProfile, ClubRank } from "@set-a-set/domain";
import { TableCard, Text, Touchable, XStack, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { joinDetails } from "@/lib/language/formatters";
import { getRankingHref } from "@/lib/routing/hrefs";

function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <YStack flexGrow={1} minWidth={84}>
      <Text variant="figure" numeric color="$onTable">
        {value}
      </Text>
      <Text variant="caption" color="$onTableMuted">
        {label}
      </Text>
    </YStack>
  );
}

function RankLink({ club, rank }: { club: Club; rank: ClubRank }): ReactNode {
  const { t } = useTranslation(["clubs", "common"]);
  const { gender, meanRating, nationalPosition, statePosition } = rank;
  return (
    <RouteLink href={getRankingHref({ view: "clubs", gender })}>
      <Touchable paddingTop="$2" borderTopWidth={1} borderColor="$tableLine">
        <Text variant="small" strong color="$onTable">
          {t(`common:gender.${gender}`)}
        </Text>
        <XStack flexWrap="wrap">
          <Figure
            value={t("common:position", { position: nationalPosition })}
            label={t("rank.inBrazil")}
          />
          {statePosition !== null && (
            <Figure
              value={t("common:position", { position: statePosition })}
              label={t("rank.inState", { state: club.state })}
            />
          )}
          <Figure value={t("meanRating", { meanRating })} label={t("rank.mean")} />
        </XStack>
      </Touchable>
    </RouteLink>
  );
}

export function ClubCard({ club, ranks }: Pick<ClubProfile, "club" | "ranks">): ReactNode {
  const { t } = useTranslation("clubs");
  const location = joinDetails(club.city, club.state);
  return (
    <TableCard gap="$2">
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
      {ranks.map((rank) => (
        <RankLink key={rank.gender} club={club} rank={rank} />
      ))}
      {ranks.length === 0 && (
        <Text variant="caption" color="$onTableMuted">
          {t("rank.unranked")}
        </Text>
      )}
    </TableCard>
  );
}
