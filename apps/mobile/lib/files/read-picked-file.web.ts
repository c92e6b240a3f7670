import type { DocumentPickerAsset } from "expo-document-picker";

export async function readPickedFile(asset: DocumentPickerAsset): Promise<string> {
  if (!asset.file) throw new Error(`Picked asset "${asset.name}" has no file`);
  return asset.file.text();
}
