/** On a phone only this process writes the app's storage, so `listener` is never called. */
export function subscribeToExternalChanges(_listener: () => void): () => void {
  return () => undefined;
}
