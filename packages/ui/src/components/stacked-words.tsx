import type { ReactNode } from "react";
import { Text, type TextProps } from "./text";

/** Puts each word of `text` on its own centred line, so that a long one is truncated, not split. */
export function StackedWords({ text, ...props }: TextProps & { text: string }): ReactNode {
  return text.split(" ").map((word, index) => (
    <Text key={index} textAlign="center" numberOfLines={1} {...props}>
      {word}
    </Text>
  ));
}
