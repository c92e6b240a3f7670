import { Button, EmptyState, YStack } from "@set-a-set/ui";
import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/screen";
import { LanguageProvider } from "@/lib/language/language-provider";
import { ThemeProvider } from "@/lib/theme/theme-provider";

function CrashMessage({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t("status.crash.title")}
      description={t("status.crash.description")}
    >
      <Button variant="primary" label={t("actions.retry")} onPress={() => void retry()} />
    </EmptyState>
  );
}

/** Replaces one screen that failed to render; navigation keeps working around it. */
export function ScreenCrash(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("appName")}>
      <CrashMessage {...props} />
    </Screen>
  );
}

/** Replaces the root layout, so it cannot read the stored preferences. */
export function RootCrash(props: ErrorBoundaryProps): ReactNode {
  return (
    <LanguageProvider language="system">
      <ThemeProvider theme="system">
        <YStack role="main" flex={1} justifyContent="center" backgroundColor="$background">
          <CrashMessage {...props} />
        </YStack>
      </ThemeProvider>
    </LanguageProvider>
  );
}
