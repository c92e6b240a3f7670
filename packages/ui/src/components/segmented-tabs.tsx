import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import type { OptionValue, SingleChoiceProps } from "./option";
import { Text } from "./text";
import { Touchable } from "./touchable";

export function SegmentedTabs<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      backgroundColor="$subtle"
      borderRadius="$3"
      flexWrap="wrap"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            flexGrow={1}
            alignItems="center"
            paddingHorizontal="$2"
            borderRadius="$3"
            borderWidth={1.5}
            borderColor={isSelected ? "$accent" : "transparent"}
            backgroundColor={isSelected ? "$raised" : "transparent"}
          >
            <Text variant="small" strong color={isSelected ? "$accent" : "$muted"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}
