import { styled, Text as TamaguiText, type GetProps } from "@tamagui/core";
import type { FontVariant } from "react-native";

const BODY = { fontSize: 15, lineHeight: 21, fontWeight: "500" } as const;
const TABULAR_FIGURES: FontVariant[] = ["tabular-nums"];

export const Text = styled(TamaguiText, {
  fontFamily: "$body",
  color: "$color",
  ...BODY,
  variants: {
    variant: {
      display: { fontSize: 48, lineHeight: 54, fontWeight: "700", letterSpacing: -1.5 },
      figure: { fontSize: 24, lineHeight: 30, fontWeight: "700", letterSpacing: -0.5 },
      title: { fontSize: 20, lineHeight: 26, fontWeight: "700", letterSpacing: -0.3 },
      heading: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
      body: BODY,
      small: { fontSize: 13, lineHeight: 18, fontWeight: "500" },
      caption: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
    },
    strong: { true: { fontWeight: "600" } },
    muted: { true: { color: "$muted" } },
    numeric: { true: { fontVariant: TABULAR_FIGURES } },
  } as const,
});

export type TextProps = GetProps<typeof Text>;
