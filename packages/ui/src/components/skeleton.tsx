import { styled, View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

export const SkeletonBlock = styled(View, { backgroundColor: "$subtle", borderRadius: "$2" });

const NAME_WIDTHS = ["70%", "55%", "80%", "60%", "75%", "50%"] as const;

export function ListSkeleton(): ReactNode {
  return NAME_WIDTHS.map((width) => (
    <XStack key={width} alignItems="center" gap="$3" paddingHorizontal="$4" paddingVertical="$3">
      <SkeletonBlock width={28} height={28} borderRadius="$full" />
      <YStack flex={1} gap="$2">
        <SkeletonBlock width={width} height={16} />
        <SkeletonBlock width="40%" height={12} />
      </YStack>
      <SkeletonBlock width={44} height={18} />
    </XStack>
  ));
}

export function CardsSkeleton({ heights }: { heights: readonly number[] }): ReactNode {
  return (
    <YStack gap="$3">
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} borderRadius="$3" />
      ))}
    </YStack>
  );
}
