import type { DocumentPickerAsset } from "expo-document-picker";

export function getPickedFile(asset: DocumentPickerAsset): Pick<Blob, "size" | "text"> {
  if (!asset.file) throw new Error(`Picked asset "${asset.name}" has no file`);
  return asset.file;
}
