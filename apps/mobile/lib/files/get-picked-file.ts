import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

export function getPickedFile(asset: DocumentPickerAsset): Pick<Blob, "size" | "text"> {
  return new File(asset.uri);
}
