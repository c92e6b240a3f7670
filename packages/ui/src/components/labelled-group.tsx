import { isWeb, View, type ViewProps } from "@tamagui/core";
import type { ReactNode } from "react";

/** A group that a screen reader announces as `label`, in place of its children. */
export function LabelledGroup({ label, ...props }: ViewProps & { label: string }): ReactNode {
  return <View role="img" aria-label={label} accessible={isWeb ? undefined : true} {...props} />;
}
