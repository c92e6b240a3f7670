export type StoragePair = [key: string, value: string];

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: string[]) => Promise<readonly [key: string, value: string | null][]>;
  multiSet: (pairs: StoragePair[]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}
