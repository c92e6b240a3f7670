import { shortenPersonName } from "@set-a-set/domain";
import { getInitials, RowsCard, StackedWords, View, XStack, type ViewProps } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { OrdinalBadge } from "./ordinal-badge";
import type { ComparedAthlete } from "./use-compared-athletes";
import { useNarrowColumns } from "./use-narrow-columns";

export function TableCell(props: ViewProps): ReactNode {
  return <View role="cell" flex={1} alignItems="center" {...props} />;
}

interface TableRowProps {
  /** Spans the row above its cells, so that six columns fit a phone with no sideways scrolling. */
  header?: ReactNode;
  children: ReactNode;
}

export function TableRow({ header, children }: TableRowProps): ReactNode {
  return (
    <View
      role="row"
      paddingVertical="$2"
      paddingHorizontal="$0.5"
      borderBottomWidth={1}
      borderColor="$borderColor"
    >
      <XStack
        role={header ? "rowheader" : "cell"}
        alignItems="center"
        gap="$2"
        paddingHorizontal={10}
        paddingBottom="$1"
      >
        {header}
      </XStack>
      <XStack>{children}</XStack>
    </View>
  );
}

interface ComparisonTableProps {
  label: string;
  columns: readonly ComparedAthlete[];
  /** `TableRow` elements with one `TableCell` for each column. */
  children: ReactNode;
}

export function ComparisonTable({ label, columns, children }: ComparisonTableProps): ReactNode {
  const formatName = useNarrowColumns(columns.length) ? getInitials : shortenPersonName;
  return (
    <RowsCard role="table" aria-label={label}>
      <TableRow>
        {columns.map((column) => (
          <TableCell
            key={column.athlete.id}
            role="columnheader"
            aria-label={column.athlete.name}
            gap="$1"
            paddingHorizontal="$1"
          >
            <OrdinalBadge column={column} />
            <View width="100%">
              <StackedWords text={formatName(column.athlete.name)} variant="caption" strong />
            </View>
          </TableCell>
        ))}
      </TableRow>
      {children}
    </RowsCard>
  );
}
