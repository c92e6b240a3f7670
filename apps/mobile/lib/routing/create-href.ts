export type RouteParams = Record<string, string | number | undefined>;

/** Appends the defined `params` to `path` as a query. */
export function createHref(path: string, params: RouteParams): string {
  const query = Object.entries(params)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join("&");
  return query === "" ? path : `${path}?${query}`;
}
