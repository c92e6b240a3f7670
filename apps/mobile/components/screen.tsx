import { Column, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineBanner } from "./offline-banner";
import { PageTitle } from "./page-title";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { WriteFailureBanner } from "./write-failure-banner";

interface ScreenProps extends ScreenHeaderProps {
  /** The browser tab's title, when it differs from `title`. */
  pageTitle?: string;
  /** Usually one `ScreenScroll` or `ScreenList`. */
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, offline banner and keyboard avoidance. */
export function Screen({ title, pageTitle = title, actions, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <YStack
        role="main"
        flex={1}
        backgroundColor="$background"
        paddingTop={insets.top}
        paddingLeft={insets.left}
        paddingRight={insets.right}
      >
        <PageTitle title={pageTitle} />
        <Column>
          <ScreenHeader title={title} actions={actions} />
        </Column>
        <OfflineBanner />
        <WriteFailureBanner />
        {children}
      </YStack>
    </KeyboardAvoidingView>
  );
}
