import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { MIN_TARGET_SIZE } from "../theme/config";
import { Icon, type IconProps } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const VARIANTS = {
  primary: { background: "$accent", border: "$accent", content: "onAccent" },
  secondary: { background: "$surface", border: "$borderColor", content: "accent" },
  plain: { background: "transparent", border: "transparent", content: "accent" },
} as const;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
}

export function Button({ label, icon, variant = "secondary", ...props }: ButtonProps): ReactNode {
  const { background, border, content } = VARIANTS[variant];
  return (
    <Touchable
      flexDirection="row"
      alignItems="center"
      gap="$2"
      paddingHorizontal={variant === "plain" ? "$1" : "$4"}
      paddingVertical="$2"
      borderRadius="$3"
      borderWidth={1}
      borderColor={border}
      backgroundColor={background}
      hoverStyle={{ opacity: 0.85 }}
      {...props}
    >
      {icon && <Icon icon={icon} color={content} size={18} />}
      <Text strong color={`$${content}`} flexShrink={1} textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, "children">, Omit<IconProps, "size"> {
  /** The accessible name. */
  label: string;
}

export function IconButton({ label, icon, color, filled, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      width={MIN_TARGET_SIZE}
      alignItems="center"
      borderRadius="$full"
      hoverStyle={{ opacity: 0.7 }}
      {...props}
    >
      <Icon icon={icon} color={color} filled={filled} size={22} />
    </Touchable>
  );
}
