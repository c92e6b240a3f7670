import { useColors } from "@set-a-set/ui";
import type { ReactNode } from "react";
import type { SeriesStyle } from "./series-style";
import { Point } from "./victory";

interface SeriesMarkerProps extends Pick<SeriesStyle, "color" | "symbol"> {
  x: number;
  y: number;
  size?: number;
}

/** A symbol with an outline in the card's colour, inside an `Svg`. */
export function SeriesMarker({ x, y, color, symbol, size = 5 }: SeriesMarkerProps): ReactNode {
  const colors = useColors();
  const style = { fill: colors[color], stroke: colors.surface, strokeWidth: 1.5 };
  return <Point x={x} y={y} size={size} symbol={symbol} style={style} />;
}
