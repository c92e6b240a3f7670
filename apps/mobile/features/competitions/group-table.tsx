import { buildGroupTable, getEntrantKey, type GroupRow, type Match } from "@set-a-set/domain";
import { LabelledGroup, Text, XStack, YStack } from "@set-a-set/ui";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatRecord, formatScore } from "@/lib/language/formatters";
import { EntrantLink } from "./entrant-link";

const CELL = { numeric: true, minWidth: 44, textAlign: "right" } as const;
const COLUMNS = ["record", "sets", "points"] as const;

function TableRow({ row }: { row: GroupRow }): ReactNode {
  const { t } = useTranslation("competitions");
  const { wins, losses, matchPoints } = row;
  const sets = formatScore(row.sets.won, row.sets.lost);
  return (
    <XStack alignItems="center" gap="$2" borderTopWidth={1} borderColor="$borderColor">
      <Text variant="small" fontWeight="700" numeric muted minWidth={16}>
        {row.position}
      </Text>
      <EntrantLink entrant={row.entrant} variant="small" fontWeight="600" />
      <LabelledGroup
        label={t("table.figures", { wins, losses, sets, points: matchPoints })}
        flexDirection="row"
        alignItems="center"
      >
        <Text variant="small" muted {...CELL}>
          {formatRecord(row)}
        </Text>
        <Text variant="small" muted {...CELL}>
          {sets}
        </Text>
        <Text variant="heading" {...CELL}>
          {matchPoints}
        </Text>
      </LabelledGroup>
    </XStack>
  );
}

export const GroupTable = memo(function GroupTable({
  matches,
}: {
  matches: readonly Match[];
}): ReactNode {
  const { t } = useTranslation("competitions");
  const rows = buildGroupTable(matches);
  if (rows.length === 0) return null;
  return (
    <YStack paddingHorizontal="$4" paddingBottom="$1">
      <XStack aria-hidden justifyContent="flex-end" paddingBottom="$1">
        {COLUMNS.map((column) => (
          <Text key={column} variant="caption" muted {...CELL}>
            {t(`table.${column}`)}
          </Text>
        ))}
      </XStack>
      {rows.map((row) => (
        <TableRow key={getEntrantKey(row.entrant)} row={row} />
      ))}
      {rows.some((row) => row.position === null) && (
        <Text variant="caption" muted paddingVertical="$1">
          {t("table.unsettled")}
        </Text>
      )}
    </YStack>
  );
});
