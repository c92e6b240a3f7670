import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Icon } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  /** The next step, usually one button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactNode {
  return (
    <YStack alignItems="center" gap="$4" paddingHorizontal="$6" paddingVertical="$8">
      <View padding="$4" borderRadius="$full" backgroundColor="$accentSoft">
        <Icon icon={icon} color="accent" size={28} />
      </View>
      <YStack gap="$1" maxWidth={360}>
        <Text variant="heading" textAlign="center">
          {title}
        </Text>
        {description !== undefined && (
          <Text muted textAlign="center">
            {description}
          </Text>
        )}
      </YStack>
      {children}
    </YStack>
  );
}
