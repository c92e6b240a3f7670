import type { AthletePagesResource } from "@set-a-set/api-client";
import type { AthleteRow } from "@set-a-set/domain";
import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef, type ReactNode } from "react";
import { ResourceView } from "@/components/resource-view";
import { ScreenList } from "@/components/screen-list";

interface AthletePageListProps<Row extends AthleteRow> {
  pages: AthletePagesResource<Row>;
  renderRow: (row: Row) => ReactNode;
  header: ReactNode;
  emptyState: ReactNode;
  initialScrollIndex?: number;
}

/** A list of athletes that loads its next page as its end comes near. */
export function AthletePageList<Row extends AthleteRow>({
  pages,
  renderRow,
  emptyState,
  ...props
}: AthletePageListProps<Row>): ReactNode {
  const list = useRef<FlashListRef<Row>>(null);
  useScrollToTop(list);
  return (
    <ScreenList
      ref={list}
      data={pages.data?.athletes}
      keyExtractor={(row) => row.id}
      renderItem={renderRow}
      onEndReached={pages.loadMore}
      footer={
        <ResourceView resource={pages.nextPage ?? pages}>
          {() => pages.data?.total === 0 && emptyState}
        </ResourceView>
      }
      {...props}
    />
  );
}
