import { Text, XStack, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";

interface ListHeaderProps {
  controls: ReactNode;
  title: string;
  description: string;
  action?: ReactNode;
}

export function ListHeader({ controls, title, description, action }: ListHeaderProps): ReactNode {
  return (
    <YStack gap="$2">
      {controls}
      <XStack flexWrap="wrap" alignItems="center" columnGap="$2" paddingTop="$1">
        <YStack flexGrow={1} flexShrink={1} flexBasis={100}>
          <Text variant="small" fontWeight="700" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="caption" muted minHeight={16}>
            {description}
          </Text>
        </YStack>
        {action}
      </XStack>
    </YStack>
  );
}
