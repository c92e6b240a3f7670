import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useDeferredValue, useEffect, useState, type ReactNode, type Ref } from "react";

const BATCH_SIZE = 2;
/** The first batch shares its task with the list's initial layout passes. */
const FIRST_BATCH_SIZE = 1;
/** This many rows fill a screen, so FlashList does not render the ones after them. */
const MAX_BATCHED_COUNT = 30;

type RowProps<Item> = Pick<
  FlashListProps<Item>,
  "data" | "renderItem" | "keyExtractor" | "getItemType"
>;

/**
 * A FlashList that gets its first rows a batch per task; by itself it renders a whole screen of
 * them in one. The rows reach it through state, and so never in a render that React may discard:
 * FlashList changes its layout while rendering, and would be left with stale indexes.
 */
export function BatchedList<Item>({
  data,
  renderItem,
  keyExtractor,
  getItemType,
  onEndReached,
  ListFooterComponent,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const [rowProps, setRowProps] = useState<RowProps<Item>>({ data: undefined, renderItem });
  const listedCount = rowProps.data?.length ?? 0;
  const batchedCount = Math.min(data?.length ?? 0, MAX_BATCHED_COUNT);
  // Each batch restarts the screen's background renders, so the next one waits for them.
  const settledCount = useDeferredValue(listedCount);
  const nextCount = settledCount === 0 ? FIRST_BATCH_SIZE : settledCount + BATCH_SIZE;
  const isEmpty = listedCount === 0 && batchedCount === 0;
  // `initialScrollIndex` applies only to the first layout, which therefore needs every row.
  const isLastBatch = Boolean(props.initialScrollIndex) || nextCount >= batchedCount;
  const rowLimit = isLastBatch ? undefined : nextCount;

  useEffect(() => {
    if (isEmpty) return undefined;
    const items = rowLimit === undefined ? data : data?.slice(0, rowLimit);
    const timer = setTimeout(() =>
      setRowProps({ data: items, renderItem, keyExtractor, getItemType }),
    );
    return () => clearTimeout(timer);
  }, [data, renderItem, keyExtractor, getItemType, isEmpty, rowLimit]);

  return (
    <FlashList
      {...props}
      {...rowProps}
      onEndReached={rowProps.data === data ? onEndReached : undefined}
      ListFooterComponent={listedCount < batchedCount ? null : ListFooterComponent}
    />
  );
}
