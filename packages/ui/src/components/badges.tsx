import type { ReactNode } from "react";
import { Text, type TextProps } from "./text";

const TONES = {
  neutral: { color: "$muted", backgroundColor: "$subtle" },
  accent: { color: "$accent", backgroundColor: "$accentSoft" },
  win: { color: "$win", backgroundColor: "$winSoft" },
  loss: { color: "$loss", backgroundColor: "$lossSoft" },
  warning: { color: "$warning", backgroundColor: "$warningSoft" },
} as const;

export type BadgeTone = keyof typeof TONES;

export function Badge({ tone = "neutral", ...props }: TextProps & { tone?: BadgeTone }): ReactNode {
  return (
    <Text
      variant="small"
      fontWeight="700"
      numeric
      textAlign="center"
      paddingHorizontal="$2"
      paddingVertical={3}
      borderRadius={6}
      overflow="hidden"
      {...TONES[tone]}
      {...props}
    />
  );
}

const MEDAL_COLORS = ["$gold", "$silver", "$bronze"] as const;

interface PositionBadgeProps {
  position: number;
  showsMedal?: boolean;
}

/** Shows `position` on a medal for 1 to 3, and as plain text after that. */
export function PositionBadge({ position, showsMedal = true }: PositionBadgeProps): ReactNode {
  const medalColor = showsMedal ? MEDAL_COLORS[position - 1] : undefined;
  return (
    <Badge
      minWidth={28}
      paddingHorizontal={0}
      paddingVertical={5}
      borderRadius={14}
      color={medalColor ? "$onMedal" : "$muted"}
      backgroundColor={medalColor ?? "transparent"}
    >
      {position}
    </Badge>
  );
}
