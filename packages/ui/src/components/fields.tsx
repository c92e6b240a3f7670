import { View } from "@tamagui/core";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps, type TextStyle } from "react-native";
import { FONT_FAMILY, MIN_TARGET_SIZE } from "../theme/config";
import { useColors } from "../theme/use-colors";
import { IconButton } from "./button";
import { Icon } from "./icon";

interface FieldProps extends Omit<TextInputProps, "style"> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

function Field({ label, style, ...props }: FieldProps & { style: TextStyle }): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      style={{
        color: colors.color,
        backgroundColor: colors.surface,
        borderColor: colors.fieldBorder,
        borderWidth: 1,
        borderRadius: 12,
        fontFamily: FONT_FAMILY,
        fontWeight: "500",
        // Safari zooms the page when a field with smaller text takes focus.
        fontSize: 16,
        ...style,
      }}
      {...props}
    />
  );
}

/** Grows with its text. */
export function TextArea(props: FieldProps): ReactNode {
  return (
    <Field
      multiline
      // iOS scrolls a multiline field clear of the keyboard only if the field itself cannot scroll.
      scrollEnabled={false}
      style={{ minHeight: 48, padding: 12, textAlignVertical: "top" }}
      {...props}
    />
  );
}

export function SearchField({
  clearLabel,
  ...props
}: FieldProps & { clearLabel: string }): ReactNode {
  const hasText = props.value !== "";
  return (
    <View justifyContent="center">
      <Field
        placeholder={props.label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={{
          minHeight: 48,
          paddingLeft: MIN_TARGET_SIZE,
          paddingRight: hasText ? MIN_TARGET_SIZE : 0,
        }}
        {...props}
      />
      <View position="absolute" left={14} pointerEvents="none">
        <Icon icon={Search} color="muted" />
      </View>
      {hasText && (
        <IconButton
          position="absolute"
          right={2}
          icon={X}
          color="muted"
          label={clearLabel}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
