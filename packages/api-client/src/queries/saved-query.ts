import type { ApiRequest } from "../http/api-requester";

/** A read from the API whose last response is saved on the device. */
export interface SavedQuery<Data> extends ApiRequest<Data> {
  /** Identifies the response, such as `history:4471`. It must include every parameter. */
  key: string;
  /** Age at which the saved copy is refreshed in the background. Six hours by default. */
  maxAgeMs?: number;
  /** The athlete that the response is about. A 404 then removes that athlete from the device. */
  athleteId?: string;
}

/** What it takes to save and restore a copy. */
export type CopyDefinition<Data> = Pick<SavedQuery<Data>, "key" | "schema">;

export interface CopyStamp {
  savedAt: number;
  /** The server's data version when the request started; null when it was not known yet. */
  dataVersion: string | null;
}

export interface SavedCopy<Data> extends CopyStamp {
  kind: "found";
  data: Data;
}

/** What the query cache holds for a saved query. It holds nothing while storage is being read. */
export type QueryEntry<Data> =
  | SavedCopy<Data>
  | (CopyStamp & { kind: "not-found" })
  | { kind: "unsaved" };

export type SavedQueryKey = readonly ["saved", string];

export const SAVED_QUERIES_KEY = ["saved"] as const;
export const CACHE_ENTRIES_KEY = ["cache-entries"] as const;

export function getQueryKey(key: string): SavedQueryKey {
  return ["saved", key];
}
