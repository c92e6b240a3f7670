import { shortenPersonName, type CommonOpponent, type WinLossRecord } from "@set-a-set/domain";
import { Disclosure, ListRow, StackedWords, Text, XStack, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedRows } from "@/components/paged-rows";
import { RouteLink } from "@/components/route-link";
import { formatRecord } from "@/lib/language/formatters";
import { getAthleteHref } from "@/lib/routing/hrefs";
import { RecordBadge } from "./record-badge";
import { MissingHistoryRow, StatusRow } from "./status-row";
import type { Matchup } from "./use-matchup";

const COLUMN_WIDTH = 72;
/** The row's gutter plus the summary's chevron, so that the columns line up with the totals. */
const ROW_END_PADDING = 46;

interface ColumnLabels {
  athleteLabel: string;
  opponentLabel: string;
}

function TotalColumn({ name, record }: { name: string; record: WinLossRecord }): ReactNode {
  return (
    <YStack width={COLUMN_WIDTH} gap="$0.5" alignSelf="flex-end">
      {/* Reaches into the gaps, so that a long surname fits. */}
      <YStack marginHorizontal={-5}>
        <StackedWords text={name} variant="caption" muted />
      </YStack>
      <RecordBadge record={record} paddingHorizontal={0} />
    </YStack>
  );
}

function OpponentRow({
  opponent,
  ...labels
}: ColumnLabels & { opponent: CommonOpponent }): ReactNode {
  const { t } = useTranslation("matchup");
  const label = t("commonOpponents.row", {
    ...labels,
    opponent: opponent.name,
    firstRecord: formatRecord(opponent.first),
    secondRecord: formatRecord(opponent.second),
  });
  return (
    <RouteLink href={getAthleteHref(opponent.id)}>
      <ListRow aria-label={label} paddingRight={ROW_END_PADDING}>
        <Text variant="small" flex={1}>
          {shortenPersonName(opponent.name)}
        </Text>
        <RecordBadge record={opponent.first} minWidth={COLUMN_WIDTH} />
        <RecordBadge record={opponent.second} minWidth={COLUMN_WIDTH} />
      </ListRow>
    </RouteLink>
  );
}

/** Shows both totals against the common opponents, and each opponent when it is expanded. */
export function CommonOpponentsRow({
  matchup: { commonOpponents, isLoading },
  ...labels
}: ColumnLabels & { matchup: Matchup }): ReactNode {
  const { t } = useTranslation("matchup", { keyPrefix: "commonOpponents" });
  if (!commonOpponents) return <MissingHistoryRow title={t("title")} isLoading={isLoading} />;
  const { opponents, firstTotal, secondTotal } = commonOpponents;
  if (opponents.length === 0) return <StatusRow title={t("title")} status={t("none")} />;
  return (
    <Disclosure
      summary={
        <XStack flex={1} flexWrap="wrap" alignItems="center" justifyContent="flex-end" gap="$2">
          <Text variant="small" strong flexGrow={1} flexBasis={96}>
            {t("count", { count: opponents.length })}
          </Text>
          <XStack gap="$3">
            <TotalColumn name={labels.athleteLabel} record={firstTotal} />
            <TotalColumn name={labels.opponentLabel} record={secondTotal} />
          </XStack>
        </XStack>
      }
    >
      <PagedRows
        items={opponents}
        renderRow={(opponent) => <OpponentRow key={opponent.id} opponent={opponent} {...labels} />}
      />
    </Disclosure>
  );
}
