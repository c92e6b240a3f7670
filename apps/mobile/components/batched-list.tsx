import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useState, type ReactNode, type Ref } from "react";

const BATCH_SIZE = 3;
/** This many rows fill a screen, so FlashList does not render the ones after them. */
const MAX_BATCHED_COUNT = 24;
const NO_ITEMS: readonly never[] = [];

function getNextItems<Item>(items: readonly Item[], count: number): readonly Item[] {
  return count < Math.min(items.length, MAX_BATCHED_COUNT) ? items.slice(0, count) : items;
}

/**
 * A FlashList that gets its first rows a batch per task; by itself it renders a whole screen of
 * them in one. `data` reaches it through state, and so never in a render that React may discard:
 * FlashList changes its layout while rendering, and would be left with stale indexes.
 */
export function BatchedList<Item>({
  data,
  onEndReached,
  ListFooterComponent,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const items = data ?? NO_ITEMS;
  const [listedItems, setListedItems] = useState<readonly Item[]>(NO_ITEMS);
  const batchSize = props.initialScrollIndex ? Infinity : BATCH_SIZE;

  useEffect(() => {
    if (listedItems === items) return undefined;
    const nextItems = getNextItems(items, listedItems.length + batchSize);
    const timer = setTimeout(() => setListedItems(nextItems));
    return () => clearTimeout(timer);
  }, [items, listedItems, batchSize]);

  const isFilling = listedItems.length < Math.min(items.length, MAX_BATCHED_COUNT);
  return (
    <FlashList
      data={listedItems}
      onEndReached={listedItems === items ? onEndReached : undefined}
      ListFooterComponent={isFilling ? null : ListFooterComponent}
      {...props}
    />
  );
}
