import { styled } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { MIN_TARGET_SIZE } from "../theme/config";
import { Icon } from "./icon";
import type { OptionValue, SingleChoiceProps } from "./option";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export const ChipRow = styled(XStack, { flexWrap: "wrap", alignItems: "center", gap: "$2" });

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
}

export function Chip({ label, isSelected, trailingIcon, ...props }: ChipProps): ReactNode {
  const content = isSelected ? "onAccent" : "color";
  return (
    <Touchable
      flexDirection="row"
      alignItems="center"
      gap="$1"
      minWidth={MIN_TARGET_SIZE}
      maxWidth="100%"
      paddingHorizontal={10}
      borderRadius="$3"
      borderWidth={1}
      borderColor={isSelected ? "$accent" : "$borderColor"}
      backgroundColor={isSelected ? "$accent" : "$surface"}
      hoverStyle={{ borderColor: "$accent" }}
      {...props}
    >
      <Text variant="small" strong color={`$${content}`} flexShrink={1}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={content} size={16} />}
    </Touchable>
  );
}

interface ToggleChipProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleChip({ label, value, onChange }: ToggleChipProps): ReactNode {
  return (
    <Chip
      role="checkbox"
      aria-checked={value}
      label={label}
      isSelected={value}
      trailingIcon={value ? Check : undefined}
      onPress={() => onChange(!value)}
    />
  );
}

export function ChipGroup<Value extends OptionValue | undefined>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          minWidth={48}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
