import { isWeb, styled, View, type GetProps } from "@tamagui/core";
import type { ReactNode } from "react";
import { MIN_TARGET_SIZE } from "../theme/config";

const TouchableFrame = styled(View, {
  minHeight: MIN_TARGET_SIZE,
  justifyContent: "center",
  cursor: "pointer",
  pressStyle: { opacity: 0.6 },
  disabledStyle: { opacity: 0.45, cursor: "default" },
});

export type TouchableProps = GetProps<typeof TouchableFrame> & { href?: string };

/** The base of everything that can be pressed. It is a link when a router passes it `href`. */
export function Touchable(props: TouchableProps): ReactNode {
  const platformProps = isWeb ? { render: props.href ? "a" : "button" } : { accessible: true };
  return <TouchableFrame role="button" {...platformProps} {...props} />;
}
