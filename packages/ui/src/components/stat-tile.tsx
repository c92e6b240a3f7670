import type { ReactNode } from "react";
import { styled, XStack, YStack } from "tamagui";
import { Text } from "./text";
import { Touchable } from "./touchable";

export const StatGrid = styled(XStack, { flexWrap: "wrap", gap: "$2" });

interface StatTileProps {
  label: string;
  value: string;
  /** What the value rests on, such as "9 wins, 2 losses". */
  detail?: string;
  onPress?: () => void;
}

/** One figure in a `StatGrid`, which fits two tiles a row on a phone. */
export function StatTile({ label, value, detail, onPress }: StatTileProps): ReactNode {
  const Frame = onPress ? Touchable : YStack;
  return (
    <Frame
      flexGrow={1}
      flexBasis={150}
      justifyContent="flex-start"
      gap="$0.5"
      padding="$3"
      backgroundColor="$surface"
      borderColor="$borderColor"
      borderWidth={1}
      borderRadius="$3"
      onPress={onPress}
    >
      <Text variant="small" muted>
        {label}
      </Text>
      <Text variant="figure" numeric>
        {value}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color={onPress ? "$accent" : "$muted"}>
          {detail}
        </Text>
      )}
    </Frame>
  );
}
