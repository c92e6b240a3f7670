import type { ClubSummary } from "@set-a-set/domain";
import { Icon, ListRow, RowsCard, Text, Touchable, XStack, YStack } from "@set-a-set/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Shield from "lucide-react-native/icons/shield";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { joinDetails } from "@/lib/language/formatters";
import { getClubHref } from "@/lib/routing/hrefs";

function ClubRow({ club, athleteCount }: ClubSummary): ReactNode {
  const { t } = useTranslation(["clubs", "ranking"]);
  return (
    <RouteLink href={getClubHref(club.id)}>
      <ListRow flexGrow={1} flexShrink={1} paddingHorizontal="$3" paddingVertical="$2">
        <Icon icon={Shield} color="accent" />
        <YStack flex={1}>
          <Text variant="small" fontWeight="700" numberOfLines={2}>
            {club.name}
          </Text>
          <Text variant="caption" muted>
            {joinDetails(
              t("title"),
              club.state,
              t("ranking:athleteCount", { count: athleteCount }),
            )}
          </Text>
        </YStack>
      </ListRow>
    </RouteLink>
  );
}

/** Shows the first of `clubs` and expands to the others on request, so that athletes stay in view. */
export function FoundClubs({ clubs }: { clubs: readonly ClubSummary[] }): ReactNode {
  const { t } = useTranslation("search");
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstClub, ...otherClubs] = clubs;
  if (!firstClub) return null;
  return (
    <RowsCard>
      <XStack>
        <ClubRow {...firstClub} />
        {otherClubs.length > 0 && (
          <Touchable
            aria-label={t("moreClubs", { count: otherClubs.length })}
            aria-expanded={isExpanded}
            minWidth={52}
            alignItems="center"
            borderLeftWidth={1}
            borderBottomWidth={1}
            borderColor="$borderColor"
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <Text variant="small" fontWeight="700" color="$accent">{`+${otherClubs.length}`}</Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="accent" size={16} />
          </Touchable>
        )}
      </XStack>
      {isExpanded && otherClubs.map((summary) => <ClubRow key={summary.club.id} {...summary} />)}
    </RowsCard>
  );
}
