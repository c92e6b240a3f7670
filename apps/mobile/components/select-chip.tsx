import { Chip, ChipGroup, View, type OptionValue, type SingleChoiceProps } from "@set-a-set/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { ScreenSheet } from "./screen-sheet";

/** A chip that opens its options in a sheet. While `value` is undefined it reads `label`. */
export function SelectChip<Value extends OptionValue | undefined>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selected =
    value === undefined ? undefined : options.find((option) => option.value === value);

  // A choice that always has a value narrows nothing, so it is not highlighted.
  const isFilter = options.some((option) => option.value === undefined);

  function handleChange(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <Chip
        label={selected?.label ?? label}
        aria-label={selected ? `${label}: ${selected.label}` : label}
        isSelected={isFilter && selected !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ScreenSheet title={label} onClose={() => setIsOpen(false)}>
          <View paddingHorizontal="$4" paddingBottom="$6">
            <ChipGroup label={label} options={options} value={value} onChange={handleChange} />
          </View>
        </ScreenSheet>
      )}
    </>
  );
}
