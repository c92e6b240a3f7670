import type { TextFile } from "./text-file";

/** Safari reads the blob after `click` has returned. */
const URL_LIFETIME_MS = 60_000;

/** Downloads `text` as a UTF-8 file: browsers cannot share a local file by its address. */
export async function saveTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
