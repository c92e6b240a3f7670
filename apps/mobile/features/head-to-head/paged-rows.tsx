import { Button, RowsCard } from "@set-a-set/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

const PAGE_SIZE = 15;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns a keyed row. */
  renderRow: (item: Item) => ReactNode;
}

/** A card of rows that grows a page at a time, for a list inside a scrolling screen. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>): ReactNode {
  const { t } = useTranslation("headToHead");
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <RowsCard>
      {items.slice(0, rowCount).map(renderRow)}
      {rowCount < items.length && (
        <Button
          variant="plain"
          label={t("showMore")}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowsCard>
  );
}
