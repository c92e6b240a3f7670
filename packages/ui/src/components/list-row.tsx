import { styled, View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const ROW_STYLE = {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "flex-start",
  gap: "$3",
  paddingHorizontal: "$4",
  paddingVertical: 10,
  borderBottomWidth: 1,
  borderColor: "$borderColor",
} as const;

/** A pressable, full-width row with a divider under it. */
export function ListRow(props: TouchableProps): ReactNode {
  return <Touchable {...ROW_STYLE} hoverStyle={{ backgroundColor: "$subtle" }} {...props} />;
}

/** A `ListRow` that cannot be pressed. */
export const StaticRow = styled(View, ROW_STYLE);

interface ActionCardProps extends Omit<TouchableProps, "children"> {
  icon: LucideIcon;
  title: string;
  description?: string;
}

/** An outlined row that opens another screen or starts an action. */
export function ActionCard({ icon, title, description, ...props }: ActionCardProps): ReactNode {
  return (
    <ListRow minHeight={52} borderWidth={1} borderRadius="$3" backgroundColor="$surface" {...props}>
      <Icon icon={icon} color="accent" />
      <YStack flex={1}>
        <Text strong>{title}</Text>
        {description !== undefined && (
          <Text variant="small" muted>
            {description}
          </Text>
        )}
      </YStack>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </ListRow>
  );
}
