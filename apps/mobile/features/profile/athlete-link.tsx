import type { AthleteRow } from "@set-a-set/domain";
import { Avatar, Text, Touchable } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { RouteLink } from "@/components/route-link";
import { getAthleteHref } from "@/lib/routing/hrefs";

/** The athlete's avatar and name, as a link to their profile. */
export function AthleteLink({ athlete }: { athlete: Pick<AthleteRow, "id" | "name"> }): ReactNode {
  return (
    <RouteLink href={getAthleteHref(athlete.id)}>
      <Touchable
        flexDirection="row"
        alignItems="center"
        justifyContent="flex-start"
        flexShrink={1}
        gap="$2"
      >
        <Avatar name={athlete.name} size={32} />
        <Text strong flexShrink={1} numberOfLines={2}>
          {athlete.name}
        </Text>
      </Touchable>
    </RouteLink>
  );
}
