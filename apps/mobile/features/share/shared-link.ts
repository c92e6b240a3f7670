export interface SharedLink {
  /** An app route with its query, such as "/athletes/4471". */
  path: string;
  title: string;
}

/** `offered` means that the share sheet was shown, whatever the user then did. */
export type ShareOutcome = "offered" | "copied";
