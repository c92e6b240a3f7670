import { Column } from "@set-a-set/ui";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { BatchedList } from "./batched-list";
import { useScreenScrollProps } from "./use-screen-scroll-props";

interface ScreenListProps<Item> extends Pick<
  FlashListProps<Item>,
  "data" | "keyExtractor" | "getItemType" | "onEndReached" | "initialScrollIndex"
> {
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the rows, inside the page gutter. */
  header?: ReactNode;
  /** Follows the rows: loading, empty and failed states go here. */
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A screen's body as a virtualized list of full-width rows in the centred column. */
export function ScreenList<Item>({
  renderItem,
  header,
  footer,
  ...props
}: ScreenListProps<Item>): ReactNode {
  return (
    <BatchedList
      {...useScreenScrollProps()}
      // Rows are replaced when a filter changes, so there is no row to keep in view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1.5}
      renderItem={({ item }) => <Column>{renderItem(item)}</Column>}
      ListHeaderComponent={
        header ? (
          <Column paddingHorizontal="$4" paddingVertical="$2" gap="$3">
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={<Column>{footer}</Column>}
      {...props}
    />
  );
}
