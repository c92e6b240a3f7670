import type { UnavailableStatus } from "@set-a-set/api-client";
import { StaticRow, Text, Touchable } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisplayName } from "@/lib/athletes/use-display-name";
import type { NamedAthlete } from "@/lib/records";
import { getAthleteHref } from "@/lib/routing/hrefs";
import { NoteMark } from "./note-mark";
import { RouteLink } from "./route-link";

const STATUS_KEYS = {
  restoring: "status.loading",
  loading: "status.loading",
  offline: "status.offline.title",
  failed: "status.failed.title",
  "not-found": "status.notFound.title",
} as const;

interface MissingAthleteRowProps {
  athlete: NamedAthlete;
  status: UnavailableStatus;
  /** An icon button, such as one that removes the athlete from the list. */
  action?: ReactNode;
}

/** Represents an athlete whom the user chose and whose row is not available, and says why. */
export function MissingAthleteRow({ athlete, status, action }: MissingAthleteRowProps): ReactNode {
  const { t } = useTranslation();
  const name = useDisplayName(athlete);
  return (
    <StaticRow paddingRight={action ? "$1" : "$4"}>
      <RouteLink href={getAthleteHref(athlete.id)}>
        <Touchable flex={1} gap="$0.5">
          <Text strong>{name}</Text>
          <Text variant="caption" muted>
            {t(STATUS_KEYS[status])}
          </Text>
        </Touchable>
      </RouteLink>
      <NoteMark athleteId={athlete.id} />
      {action}
    </StaticRow>
  );
}
