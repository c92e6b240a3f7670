import { styled } from "@tamagui/core";
import { YStack, type YStackProps } from "@tamagui/stacks";
import type { ReactNode } from "react";

export const Card = styled(YStack, {
  padding: "$4",
  gap: "$3",
  backgroundColor: "$surface",
  borderColor: "$borderColor",
  borderWidth: 1,
  borderRadius: "$3",
});

/** A card of full-width rows. The last row's divider is hidden under the card's outline. */
export function RowsCard({ children, ...props }: YStackProps): ReactNode {
  return (
    <Card padding={0} overflow="hidden" {...props}>
      <YStack marginBottom={-1}>{children}</YStack>
    </Card>
  );
}

/** A blue table top with its white edge line. Its text uses `$onTable` and `$onTableMuted`. */
export function TableCard(props: YStackProps): ReactNode {
  return (
    <YStack backgroundColor="$table" borderRadius="$3" padding={6}>
      <YStack
        borderColor="$tableLine"
        borderWidth={1.5}
        borderRadius={7}
        padding="$3"
        gap="$3"
        {...props}
      />
    </YStack>
  );
}
