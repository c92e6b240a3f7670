import { isWeb, styled, View, type GetProps } from "@tamagui/core";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { MIN_TARGET_SIZE } from "../theme/config";

const TouchableFrame = styled(View, {
  minHeight: MIN_TARGET_SIZE,
  justifyContent: "center",
  cursor: "pointer",
  pressStyle: { opacity: 0.6 },
  disabledStyle: { opacity: 0.45, cursor: "default" },
});

const ACTIVATE_ACTIONS = [{ name: "activate" }];

export interface TouchableProps extends Omit<GetProps<typeof TouchableFrame>, "onPress"> {
  href?: string;
  onPress?: () => void;
}

function getPlatformProps({ href, disabled, onPress }: TouchableProps): TouchableProps {
  if (isWeb) return { render: href ? "a" : "button" };
  if (Platform.OS === "ios" || disabled) return { accessible: true };
  // Tamagui handles only touches, and Android's Switch Access and Voice Access send none.
  return {
    accessible: true,
    accessibilityActions: ACTIVATE_ACTIONS,
    onAccessibilityAction: () => onPress?.(),
  };
}

/** The base of everything that can be pressed. It is a link when a router passes it `href`. */
export function Touchable(props: TouchableProps): ReactNode {
  return <TouchableFrame role="button" {...getPlatformProps(props)} {...props} />;
}
