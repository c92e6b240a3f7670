import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/use-colors";

/** In a browser, an SVG beside a long text would shrink. */
const ICON_STYLE = { flexShrink: 0 };

export interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

export function Icon({ icon: Glyph, color = "color", size = 20, filled }: IconProps): ReactNode {
  const value = useColors()[color];
  return (
    <Glyph
      aria-hidden
      color={value}
      fill={filled ? value : "none"}
      size={size}
      style={ICON_STYLE}
    />
  );
}
