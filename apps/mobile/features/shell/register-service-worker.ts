/** A phone build contains all its files and is updated through its store. */
export function registerServiceWorker(): void {}
