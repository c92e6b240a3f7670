import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { MAX_COLUMN_WIDTH } from "../theme/config";
import type { SingleChoiceProps } from "./option";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** One-letter chips, eight a row on a phone and all in one row on a wide screen. */
export function LetterChips<Letter extends string>({
  label,
  letters,
  value,
  onChange,
}: Omit<SingleChoiceProps<Letter>, "options"> & { letters: readonly Letter[] }): ReactNode {
  const isWide = useWindowDimensions().width >= MAX_COLUMN_WIDTH;
  const columnCount = isWide ? letters.length : Math.min(letters.length, 8);
  return (
    // Eight targets of 44 points fit 360 only by reaching into the page gutter.
    <XStack
      role="radiogroup"
      aria-label={label}
      flexWrap="wrap"
      marginHorizontal={isWide ? -4 : -12}
    >
      {letters.map((letter) => (
        <Touchable
          key={letter}
          role="radio"
          aria-checked={letter === value}
          width={`${100 / columnCount}%`}
          alignItems="center"
          hoverStyle={{ opacity: 0.75 }}
          onPress={() => onChange(letter)}
        >
          <Text
            strong
            minWidth={36}
            lineHeight={36}
            maxFontSizeMultiplier={1.3}
            textAlign="center"
            borderRadius={18}
            overflow="hidden"
            color={letter === value ? "$onAccent" : "$color"}
            backgroundColor={letter === value ? "$accent" : "$subtle"}
          >
            {letter}
          </Text>
        </Touchable>
      ))}
    </XStack>
  );
}
