import { styled, View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { MAX_COLUMN_WIDTH } from "../theme/config";
import { Text } from "./text";

export { View, XStack, YStack };
export type { ViewProps } from "@tamagui/core";

/** Centres its content on wide screens. */
export const Column = styled(YStack, {
  width: "100%",
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: "center",
});

export const Divider = styled(View, { height: 1, backgroundColor: "$borderColor" });

interface SectionProps {
  title: string;
  /** Shown at the end of the title's row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <YStack gap="$2">
      <XStack alignItems="center" justifyContent="space-between" gap="$2">
        <Text variant="heading" role="heading" aria-level={2} flexShrink={1}>
          {title}
        </Text>
        {action}
      </XStack>
      {children}
    </YStack>
  );
}
