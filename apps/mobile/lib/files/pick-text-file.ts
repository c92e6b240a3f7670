import { getDocumentAsync } from "expo-document-picker";
import { getPickedFile } from "./get-picked-file";

export type PickedTextFile =
  | { status: "picked"; text: string }
  | { status: "cancelled" }
  | { status: "too-large" };

/** Lets the user pick a file of any type: messaging apps change the type of the files they carry. */
export async function pickTextFile(maxByteCount: number): Promise<PickedTextFile> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return { status: "cancelled" };
  // Some Android document providers report no `asset.size`.
  const file = getPickedFile(asset);
  if (file.size > maxByteCount) return { status: "too-large" };
  return { status: "picked", text: await file.text() };
}
