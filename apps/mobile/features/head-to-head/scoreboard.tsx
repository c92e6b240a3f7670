import type { AthleteRow, WinLossRecord } from "@set-a-set/domain";
import { Divider, TableCard, Text, Touchable, View, XStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChangeIndicator } from "@/components/change-indicator";
import { RouteLink } from "@/components/route-link";
import { useDisplayName } from "@/lib/athletes/use-display-name";
import { formatRecord } from "@/lib/language/formatters";
import type { NamedAthlete } from "@/lib/records";
import { getAthleteHref } from "@/lib/routing/hrefs";

/** About two lines of half a phone's width. */
const LONG_NAME_LENGTH = 32;

export interface ScoreboardSide extends NamedAthlete {
  /** Undefined when the athlete is known only from the other one's history. */
  row: AthleteRow | undefined;
}

function SideLink({
  side,
  hasLongNames,
}: {
  side: ScoreboardSide;
  hasLongNames: boolean;
}): ReactNode {
  const name = useDisplayName(side);
  const { row } = side;
  return (
    <RouteLink href={getAthleteHref(side.id)}>
      <Touchable
        flex={1}
        alignItems="center"
        justifyContent="space-between"
        gap="$1"
        paddingVertical="$3"
        paddingHorizontal="$1"
      >
        <Text
          variant={hasLongNames ? "small" : "body"}
          strong
          color="$onTable"
          textAlign="center"
          maxWidth="100%"
        >
          {name}
        </Text>
        {row && (
          <XStack alignItems="baseline" justifyContent="center" flexWrap="wrap" columnGap={6}>
            <Text variant="heading" numeric color="$onTable">
              {row.rating}
            </Text>
            {row.active && Boolean(row.weeklyChange) && (
              <ChangeIndicator change={row.weeklyChange} color="$onTableMuted" />
            )}
          </XStack>
        )}
      </Touchable>
    </RouteLink>
  );
}

interface ScoreboardProps {
  athlete: ScoreboardSide;
  opponent: ScoreboardSide;
  /** From the side of `athlete`. */
  record: WinLossRecord;
}

export function Scoreboard({ athlete, opponent, record }: ScoreboardProps): ReactNode {
  const { t } = useTranslation("headToHead");
  const hasLongNames = [athlete, opponent].some(
    ({ name }) => (name?.length ?? 0) > LONG_NAME_LENGTH,
  );
  return (
    <TableCard padding={0} gap={0}>
      <View alignItems="center" padding="$3">
        <Text variant="display" numeric color="$onTable">
          {formatRecord(record)}
        </Text>
        <Text variant="caption" color="$onTableMuted">
          {t("matchesWon")}
        </Text>
      </View>
      <Divider backgroundColor="$tableLine" />
      <XStack>
        <SideLink side={athlete} hasLongNames={hasLongNames} />
        <View width={1} backgroundColor="$tableLine" />
        <SideLink side={opponent} hasLongNames={hasLongNames} />
      </XStack>
    </TableCard>
  );
}
