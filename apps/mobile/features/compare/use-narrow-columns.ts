import { MAX_COLUMN_WIDTH } from "@set-a-set/ui";
import { useWindowDimensions } from "react-native";

const MIN_WIDE_COLUMN_WIDTH = 88;

/** Whether a table of `columnCount` athletes has no room for names and full-size figures. */
export function useNarrowColumns(columnCount: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_COLUMN_WIDTH) / columnCount < MIN_WIDE_COLUMN_WIDTH * fontScale;
}
