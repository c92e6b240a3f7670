import { ToastHost } from "@set-a-set/ui";
import { Stack } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GraphPreloader } from "@/features/rating-graph/lazy-graph-card";
import { DataProvider } from "@/lib/data-provider";
import { LanguageProvider } from "@/lib/language/language-provider";
import { usePrefs } from "@/lib/records";
import { ThemeProvider } from "@/lib/theme/theme-provider";
import { useFontsReady } from "@/lib/theme/use-fonts-ready";
import { STACK_PRESENTATION } from "./covered-screens";
import { ScreenCrash } from "./crash-screen";
import { DocumentHead } from "./document-head";
import { GestureRoot } from "./gesture-root";
import { hideSplashScreen } from "./hide-splash-screen";
import { registerServiceWorker } from "./register-service-worker";
import { renderScreenLayout } from "./screen-layout";
import { ScreenTransitionProvider } from "./screen-transition";

function RootStack(): ReactNode {
  const { t } = useTranslation();
  useEffect(() => {
    hideSplashScreen();
    registerServiceWorker();
  }, []);
  return (
    <>
      <DocumentHead />
      <ScreenTransitionProvider>
        <Stack
          screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
          screenLayout={renderScreenLayout}
          unstable_screenErrorBoundary={ScreenCrash}
        />
      </ScreenTransitionProvider>
      <GraphPreloader />
      <ToastHost label={t("status.notifications")} />
    </>
  );
}

function PreferenceProviders({ children }: { children: ReactNode }): ReactNode {
  const { language, theme } = usePrefs();
  return (
    <LanguageProvider language={language}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </LanguageProvider>
  );
}

export function RootLayout({ fetch }: { fetch?: typeof globalThis.fetch }): ReactNode {
  const areFontsReady = useFontsReady();
  return (
    <GestureRoot>
      <DataProvider fetch={fetch}>
        <PreferenceProviders>{areFontsReady && <RootStack />}</PreferenceProviders>
      </DataProvider>
    </GestureRoot>
  );
}
