import type { Directory } from "@set-a-set/domain";
import { hashKey } from "@tanstack/react-query";
import type { SavedQuery } from "../queries/saved-query";

/** A read that the server computes from its directory, and the phone from its own once it has one. */
export interface DirectoryQuery<Data> extends SavedQuery<Data> {
  /** Returns undefined when only the API can tell. */
  read: (directory: Directory) => Data | undefined;
}

export const LIST_KEY_PREFIX = "list:";

/** Returns the `key` of a directory query. The order of the fields in `parameters` is ignored. */
export function createListKey(name: string, parameters: unknown): string {
  return `${LIST_KEY_PREFIX}${name}:${hashKey([parameters])}`;
}
