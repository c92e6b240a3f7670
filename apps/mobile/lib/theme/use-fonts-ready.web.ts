/** index.html declares the fonts with `font-display: swap`, so rendering never waits for them. */
export function useFontsReady(): boolean {
  return true;
}
