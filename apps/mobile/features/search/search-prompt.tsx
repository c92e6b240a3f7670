import { ActionCard, EmptyState, View } from "@set-a-set/ui";
import Medal from "lucide-react-native/icons/medal";
import UserSearch from "lucide-react-native/icons/user-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";

/** Fills the Search tab until there is a text or a filter. */
export function SearchPrompt(): ReactNode {
  const { t } = useTranslation(["search", "competitions"]);
  return (
    <>
      <EmptyState
        icon={UserSearch}
        title={t("prompt.title")}
        description={t("prompt.description")}
      />
      <View paddingHorizontal="$4">
        <RouteLink href="/competitions">
          <ActionCard
            icon={Medal}
            title={t("competitions:title")}
            description={t("competitions:browse")}
          />
        </RouteLink>
      </View>
    </>
  );
}
