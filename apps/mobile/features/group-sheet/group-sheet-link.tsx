import { useAthletes } from "@set-a-set/api-client";
import { shortenPersonName } from "@set-a-set/domain";
import { ActionCard } from "@set-a-set/ui";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { useOpponentIds } from "./use-opponent-ids";

export function GroupSheetLink(): ReactNode {
  const { t } = useTranslation("groupSheet");
  const opponents = useAthletes(useOpponentIds()).data ?? [];
  const names = opponents.map(({ name }) => shortenPersonName(name)).join(", ");
  return (
    <RouteLink href="/group-sheet">
      <ActionCard icon={ClipboardList} title={t("title")} description={names || t("description")} />
    </RouteLink>
  );
}
