/**
 * - `restoring`: the instant in which a saved copy is read. Show nothing, not a skeleton.
 * - `loading`: there is no saved copy, and the data is on its way.
 * - `offline`: there is no saved copy, and the device reports no network.
 * - `failed`: there is no saved copy, and the request failed.
 * - `not-found`: the API's own 404.
 */
export type UnavailableStatus = "restoring" | "loading" | "offline" | "failed" | "not-found";

export type ResourceState<Data> =
  | { status: "ready"; data: Data }
  | { status: UnavailableStatus; data?: undefined };

/** `refresh` requests the data again and never rejects. */
export type Resource<Data> = ResourceState<Data> & { refresh: () => Promise<void> };

export function isPending({ status }: ResourceState<unknown>): boolean {
  return status === "restoring" || status === "loading";
}

/** Returns a resource that needs no request. */
export function createStaticResource<Data>(state: ResourceState<Data>): Resource<Data> {
  return { ...state, refresh: () => Promise.resolve() };
}
