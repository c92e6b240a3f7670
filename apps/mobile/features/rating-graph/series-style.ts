import type { ColorName } from "@set-a-set/ui";

/** The dash pattern and the symbol tell series apart where colour does not. */
export interface SeriesStyle {
  color: ColorName;
  dashPattern?: string;
  symbol: "circle" | "square" | "triangleUp" | "diamond" | "triangleDown" | "plus";
}

export const LINE_WIDTH = 2.5;

const SERIES_STYLES: readonly SeriesStyle[] = [
  { color: "series1", symbol: "circle" },
  { color: "series2", symbol: "square", dashPattern: "6,3" },
  { color: "series3", symbol: "triangleUp", dashPattern: "2,2" },
  { color: "series4", symbol: "diamond", dashPattern: "10,2,2,2" },
  { color: "series5", symbol: "triangleDown", dashPattern: "13,4" },
  { color: "series6", symbol: "plus", dashPattern: "2,2,2,6" },
];

export function getSeriesStyle(seriesIndex: number): SeriesStyle {
  const style = SERIES_STYLES[seriesIndex];
  if (!style) {
    throw new RangeError(
      `seriesIndex must be less than ${SERIES_STYLES.length}, received ${seriesIndex}`,
    );
  }
  return style;
}
