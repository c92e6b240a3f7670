import type { Resource } from "@set-a-set/api-client";
import { CardsSkeleton } from "@set-a-set/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, type ComponentType, type ReactNode } from "react";
import { useDebouncedCallback } from "use-debounce";
import { create } from "zustand";
import { Deferred } from "@/components/deferred";
import { ResourceView } from "@/components/resource-view";
import type { GraphCardProps } from "./graph-card";

const PRELOAD_DELAY_MS = 1000;
const SKELETON = <CardsSkeleton heights={[400]} />;

// `React.lazy` caches a rejected import permanently, so Retry could not load the chunk again.
const useGraphChunk = create<Resource<ComponentType<GraphCardProps>>>(() => ({
  status: "loading",
  refresh: loadGraphChunk,
}));

async function loadGraphChunk(): Promise<void> {
  if (useGraphChunk.getState().status === "ready") return;
  useGraphChunk.setState({ status: "loading" });
  try {
    const { GraphCard } = await import("./graph-card");
    useGraphChunk.setState({ status: "ready", data: GraphCard });
  } catch {
    useGraphChunk.setState({ status: "failed" });
  }
}

export function LazyGraphCard(props: GraphCardProps): ReactNode {
  const chunk = useGraphChunk();
  useEffect(() => void loadGraphChunk(), []);
  return (
    <ResourceView resource={chunk} skeleton={SKELETON}>
      {(GraphCard) => (
        <Deferred fallback={SKELETON}>
          <GraphCard {...props} />
        </Deferred>
      )}
    </ResourceView>
  );
}

/** Loads the chunk once the first screen has its data, so that graphs also open offline. */
export function GraphPreloader(): ReactNode {
  const queryClient = useQueryClient();
  const schedulePreload = useDebouncedCallback(() => {
    if (queryClient.isFetching() === 0) void loadGraphChunk();
  }, PRELOAD_DELAY_MS);
  // `useIsFetching` renders for every query, and each render would restart a screen's transition.
  useEffect(() => {
    schedulePreload();
    return queryClient.getQueryCache().subscribe(schedulePreload);
  }, [queryClient, schedulePreload]);
  return null;
}
