import { Text, XStack } from "@set-a-set/ui";
import type { ComponentProps, ReactNode } from "react";
import { ScreenList } from "./screen-list";

export interface ListSection<Row> {
  key: string;
  header: ReactNode;
  rows: readonly Row[];
}

type Item<Row> = { key: string } & (
  | { type: "header"; header: ReactNode }
  | { type: "row"; row: Row }
);

interface SectionListProps<Row> extends Pick<
  ComponentProps<typeof ScreenList>,
  "header" | "footer" | "onEndReached"
> {
  sections: readonly ListSection<Row>[];
  renderRow: (row: Row) => ReactNode;
}

/** A `ScreenList` whose rows come under headers. A section with no rows is left out. */
export function SectionList<Row extends { id: string }>({
  sections,
  renderRow,
  ...props
}: SectionListProps<Row>): ReactNode {
  const items = sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ key, header, rows }): Item<Row>[] => [
      { type: "header", key: `header/${key}`, header },
      ...rows.map((row): Item<Row> => ({ type: "row", key: `row/${row.id}`, row })),
    ]);
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={(item) => (item.type === "header" ? item.header : renderRow(item.row))}
      {...props}
    />
  );
}

export function SectionHeading({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <XStack
      alignItems="baseline"
      gap="$2"
      paddingHorizontal="$4"
      paddingTop="$5"
      paddingBottom="$1"
    >
      <Text variant="heading" role="heading" aria-level={2} flex={1}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" muted>
          {detail}
        </Text>
      )}
    </XStack>
  );
}
