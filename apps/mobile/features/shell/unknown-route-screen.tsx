import { EmptyState } from "@set-a-set/ui";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HomeButton } from "@/components/home-button";
import { Screen } from "@/components/screen";

export function UnknownRouteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("appName")} pageTitle={t("status.unknownRoute.title")}>
      <EmptyState
        icon={Signpost}
        title={t("status.unknownRoute.title")}
        description={t("status.unknownRoute.description")}
      >
        <HomeButton />
      </EmptyState>
    </Screen>
  );
}
