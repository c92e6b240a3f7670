import { Chip, IconButton } from "@set-a-set/ui";
import type { LucideIcon } from "lucide-react-native";
import type { ComponentProps, ReactNode } from "react";
import { useWindowDimensions } from "react-native";

const MIN_LABELLED_WIDTH = 360;

/** A header action. It shows `icon` instead where its label would squeeze the screen's title. */
export function HeaderChip({
  icon,
  trailingIcon,
  ...props
}: ComponentProps<typeof IconButton> & { trailingIcon?: LucideIcon }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_LABELLED_WIDTH) return <IconButton icon={icon} {...props} />;
  return <Chip trailingIcon={trailingIcon} {...props} />;
}
