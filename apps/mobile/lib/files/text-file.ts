export interface TextFile {
  /** With its extension and no directory. */
  fileName: string;
  mimeType: string;
  text: string;
}

export type PickedTextFile =
  | { status: "picked"; text: string }
  | { status: "cancelled" | "too-large" };
