import { MAX_COMPARED_COUNT } from "@set-a-set/domain";
import { ActionCard, EmptyState, View } from "@set-a-set/ui";
import ChartLine from "lucide-react-native/icons/chart-line";
import Medal from "lucide-react-native/icons/medal";
import UserSearch from "lucide-react-native/icons/user-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { getComparePickerHref } from "@/lib/routing/hrefs";

/** Fills the Search tab until there is a text or a filter. */
export function SearchPrompt(): ReactNode {
  const { t } = useTranslation(["search", "competitions", "compare"]);
  return (
    <>
      <EmptyState
        icon={UserSearch}
        title={t("prompt.title")}
        description={t("prompt.description")}
      />
      <View paddingHorizontal="$4" gap="$2">
        <RouteLink href="/competitions">
          <ActionCard
            icon={Medal}
            title={t("competitions:title")}
            description={t("competitions:browse")}
          />
        </RouteLink>
        <RouteLink href={getComparePickerHref([])}>
          <ActionCard
            icon={ChartLine}
            title={t("compare:title")}
            description={t("compare:description", { limit: MAX_COMPARED_COUNT })}
          />
        </RouteLink>
      </View>
    </>
  );
}
