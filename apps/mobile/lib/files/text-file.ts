export interface TextFile {
  /** With its extension and no directory. */
  fileName: string;
  mimeType: string;
  text: string;
}
