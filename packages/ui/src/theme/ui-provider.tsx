import { TamaguiProvider } from "@tamagui/core";
import { PortalProvider } from "@tamagui/portal";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ColorScheme } from "./colors";
import { tamaguiConfig } from "./config";

interface UiProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function UiProvider({ colorScheme, children }: UiProviderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme} insets={insets}>
      <PortalProvider shouldAddRootHost>{children}</PortalProvider>
    </TamaguiProvider>
  );
}
