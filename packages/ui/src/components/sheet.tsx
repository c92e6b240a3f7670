import { Theme, useThemeName, View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_COLUMN_WIDTH } from "../theme/config";
import { IconButton } from "./button";
import { Text } from "./text";

export interface SheetProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a wide screen. It is open while mounted. */
export function Sheet({ title, closeLabel, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width > MAX_COLUMN_WIDTH;
  const bottomRadius = isWide ? "$4" : 0;
  const themeName = useThemeName();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Theme name={themeName} forceClassName>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, justifyContent: isWide ? "center" : "flex-end" }}
        >
          <View
            aria-hidden
            position="absolute"
            inset={0}
            backgroundColor="$overlay"
            onPress={onClose}
          />
          <YStack
            width="100%"
            maxWidth={isWide ? 480 : undefined}
            alignSelf="center"
            flexShrink={1}
            marginTop={insets.top + 32}
            marginBottom={isWide ? "$8" : 0}
            paddingBottom={insets.bottom}
            overflow="hidden"
            backgroundColor="$surface"
            borderRadius="$4"
            borderBottomLeftRadius={bottomRadius}
            borderBottomRightRadius={bottomRadius}
          >
            <XStack alignItems="center" paddingLeft="$4" paddingRight="$1" paddingVertical="$2">
              <Text variant="heading" role="heading" aria-level={2} flex={1}>
                {title}
              </Text>
              <IconButton icon={X} label={closeLabel} onPress={onClose} />
            </XStack>
            <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
          </YStack>
        </KeyboardAvoidingView>
      </Theme>
    </Modal>
  );
}
