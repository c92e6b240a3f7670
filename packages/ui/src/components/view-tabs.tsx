import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import type { OptionValue, SingleChoiceProps } from "./option";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Underlined tabs for the views of a screen, one level above its `SegmentedTabs` and chips. */
export function ViewTabs<Value extends OptionValue>(props: SingleChoiceProps<Value>): ReactNode {
  return (
    <XStack
      role="radiogroup"
      aria-label={props.label}
      flexWrap="wrap"
      borderBottomWidth={1}
      borderColor="$borderColor"
    >
      {props.options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === props.value}
          flexGrow={1}
          alignItems="center"
          marginBottom={-1}
          paddingHorizontal="$1"
          borderBottomWidth={3}
          borderColor={value === props.value ? "$accent" : "transparent"}
          hoverStyle={{ opacity: 0.75 }}
          onPress={() => props.onChange(value)}
        >
          <Text strong color={value === props.value ? "$accent" : "$muted"}>
            {label}
          </Text>
        </Touchable>
      ))}
    </XStack>
  );
}
