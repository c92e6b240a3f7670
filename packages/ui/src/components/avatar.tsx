import { View } from "@tamagui/core";
import type { ReactNode } from "react";
import { Text } from "./text";

export function getInitials(name: string): string {
  const [firstWord = "", ...otherWords] = name.split(" ");
  return (firstWord.charAt(0) + (otherWords.at(-1)?.charAt(0) ?? "")).toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      width={size}
      height={size}
      borderRadius="$full"
      backgroundColor="$accentSoft"
      alignItems="center"
      justifyContent="center"
    >
      <Text
        variant={size < 48 ? "small" : "title"}
        fontWeight="700"
        color="$accent"
        maxFontSizeMultiplier={1.2}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
