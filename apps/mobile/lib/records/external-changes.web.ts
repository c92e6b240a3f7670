import { RECORD_KEY_PREFIX } from "./record-storage";

/** Calls `listener` when another browser tab changes the user's records. */
export function subscribeToExternalChanges(listener: () => void): () => void {
  const handleStorage = ({ key }: StorageEvent): void => {
    // `key` is null when the whole storage was cleared.
    if (key === null || key.startsWith(RECORD_KEY_PREFIX)) listener();
  };
  window.addEventListener("storage", handleStorage);
  return () => window.removeEventListener("storage", handleStorage);
}
