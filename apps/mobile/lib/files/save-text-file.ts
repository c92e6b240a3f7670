import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { TextFile } from "./text-file";

/** Offers `text` as a UTF-8 file in the share sheet, from which the user saves or sends it. */
export async function saveTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
