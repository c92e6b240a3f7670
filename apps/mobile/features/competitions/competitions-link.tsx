import { Chip, IconButton } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Medal from "lucide-react-native/icons/medal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { RouteLink } from "@/components/route-link";

const MIN_LABELLED_WIDTH = 360;

/** A header action. It becomes an icon where its label would squeeze the screen's title. */
export function CompetitionsLink(): ReactNode {
  const { t } = useTranslation("competitions");
  const { width, fontScale } = useWindowDimensions();
  return (
    <RouteLink href="/competitions">
      {width / fontScale >= MIN_LABELLED_WIDTH ? (
        <Chip label={t("title")} trailingIcon={ChevronRight} />
      ) : (
        <IconButton label={t("title")} icon={Medal} />
      )}
    </RouteLink>
  );
}
