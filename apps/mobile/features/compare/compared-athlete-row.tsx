import { StaticRow, Text, Touchable, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoteMark } from "@/components/note-mark";
import { RouteLink } from "@/components/route-link";
import { joinDetails } from "@/lib/language/formatters";
import { getAthleteHref } from "@/lib/routing/hrefs";
import { OrdinalBadge } from "./ordinal-badge";
import type { ComparedAthlete } from "./use-compared-athletes";

interface ComparedAthleteRowProps {
  column: ComparedAthlete;
  /** An icon button at the end of the row. */
  action: ReactNode;
}

export function ComparedAthleteRow({ column, action }: ComparedAthleteRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, name, gender, active, category, state, club } = column.athlete;
  const standing = active ? t("category.name", { category }) : t(`athlete.inactive.${gender}`);
  return (
    <StaticRow paddingVertical={6} paddingLeft="$3" paddingRight={action ? "$1" : "$3"} gap={0}>
      <RouteLink href={getAthleteHref(id)}>
        <Touchable flex={1} flexDirection="row" alignItems="center" gap="$3">
          <OrdinalBadge column={column} />
          <YStack flex={1}>
            <Text strong>{name}</Text>
            <Text variant="caption" muted numberOfLines={1}>
              {joinDetails(standing, state, club?.name)}
            </Text>
          </YStack>
          <NoteMark athleteId={id} />
        </Touchable>
      </RouteLink>
      {action}
    </StaticRow>
  );
}
