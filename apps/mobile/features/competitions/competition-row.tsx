import type { Competition } from "@set-a-set/domain";
import { Icon, ListRow, Text, YStack } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { RouteLink } from "@/components/route-link";
import { getCompetitionHref } from "@/lib/routing/hrefs";
import { useCompetitionDetails } from "./use-competition-details";

export function CompetitionRow({ competition }: { competition: Competition }): ReactNode {
  const details = useCompetitionDetails(competition);
  return (
    <RouteLink href={getCompetitionHref(competition.id)}>
      <ListRow minHeight={60}>
        <YStack flex={1} gap="$0.5">
          <Text strong>{competition.name}</Text>
          <Text variant="caption" muted>
            {details}
          </Text>
        </YStack>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </ListRow>
    </RouteLink>
  );
}
