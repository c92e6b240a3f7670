import { Toast, toast } from "@tamagui/toast/v2";
import type { ReactNode } from "react";
import { AccessibilityInfo, useWindowDimensions } from "react-native";
import { Text } from "./text";

const GUTTER = 16;

export function showToast(message: string): void {
  // Using the message as the id keeps a repeated toast from stacking.
  toast(message, { id: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Renders the toasts of `showToast`. `label` is the accessible name of their region. */
export function ToastHost({ label }: { label: string }): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Toast position="top-center" duration={5000} visibleToasts={1}>
      <Toast.Viewport
        label={label}
        offset={{ top: 64, left: GUTTER, right: GUTTER }}
        maxWidth={width - 2 * GUTTER}
      >
        <Toast.List
          renderItem={({ toast: item, index }) => (
            <Toast.Item
              toast={item}
              index={index}
              backgroundColor="$color"
              borderWidth={0}
              shadowColor="transparent"
              borderRadius="$3"
            >
              <Text strong color="$background">
                {typeof item.title === "function" ? item.title() : item.title}
              </Text>
            </Toast.Item>
          )}
        />
      </Toast.Viewport>
    </Toast>
  );
}
