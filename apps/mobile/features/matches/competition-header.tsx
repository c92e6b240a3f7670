import type { Match } from "@set-a-set/domain";
import { Icon, ListRow, Text, YStack } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ComponentProps, ReactNode } from "react";
import { RouteLink } from "@/components/route-link";
import { getCompetitionHref } from "@/lib/routing/hrefs";

interface CompetitionHeaderProps extends ComponentProps<typeof ListRow> {
  competition: Match["competition"];
  /** The event category on which the competition opens. */
  eventCategory?: string | null;
}

/** Names the competition of the matches under it, above `children`, and opens it. */
export function CompetitionHeader({
  competition,
  eventCategory,
  children,
  ...props
}: CompetitionHeaderProps): ReactNode {
  return (
    <RouteLink href={getCompetitionHref(competition.id, eventCategory)}>
      <ListRow backgroundColor="$subtle" paddingVertical="$3" gap="$2" {...props}>
        <YStack flex={1} gap="$1">
          <Text variant="small" fontWeight="700" role="heading" aria-level={2}>
            {competition.name}
          </Text>
          {children}
        </YStack>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </ListRow>
    </RouteLink>
  );
}
