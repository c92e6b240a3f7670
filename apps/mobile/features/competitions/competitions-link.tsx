import ChevronRight from "lucide-react-native/icons/chevron-right";
import Medal from "lucide-react-native/icons/medal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HeaderChip } from "@/components/header-chip";
import { RouteLink } from "@/components/route-link";

export function CompetitionsLink(): ReactNode {
  const { t } = useTranslation("competitions");
  return (
    <RouteLink href="/competitions">
      <HeaderChip label={t("title")} icon={Medal} trailingIcon={ChevronRight} />
    </RouteLink>
  );
}
