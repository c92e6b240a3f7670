import { setStringAsync } from "expo-clipboard";
import type { SharedLink, ShareOutcome } from "./shared-link";

/** Opens the browser's share sheet, or copies the link where there is none. */
export async function shareLink({ path, title }: SharedLink): Promise<ShareOutcome> {
  const url = new URL(path, window.location.origin).href;
  if ("share" in navigator) {
    await navigator.share({ title, url }).catch((error: unknown) => {
      const isDismissed = error instanceof DOMException && error.name === "AbortError";
      if (!isDismissed) throw error;
    });
    return "offered";
  }
  if (!(await setStringAsync(url))) throw new Error(`The clipboard refused the url ${url}`);
  return "copied";
}
