import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TamaguiProvider } from "tamagui";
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
      {children}
    </TamaguiProvider>
  );
}
