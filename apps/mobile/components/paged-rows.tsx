import { Button, Divider } from "@set-a-set/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

const PAGE_SIZE = 15;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns a keyed row. */
  renderRow: (item: Item) => ReactNode;
  initialRowCount?: number;
}

/** Rows that grow a page at a time, for a `RowsCard` inside a scrolling screen. */
export function PagedRows<Item>({
  items,
  renderRow,
  initialRowCount = PAGE_SIZE,
}: PagedRowsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <>
      {items.slice(0, rowCount).map(renderRow)}
      {rowCount < items.length && (
        <>
          <Button
            variant="plain"
            label={t("actions.showMore")}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
          <Divider />
        </>
      )}
    </>
  );
}
