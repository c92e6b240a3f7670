import type { Entrant } from "@set-a-set/domain";
import { MIN_TARGET_SIZE, Text, Touchable, View, type TextProps } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { getAthleteHref } from "@/lib/routing/hrefs";

const FRAME = { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: 4 };

/** An entrant's name. It opens the profile, unless the entrant is name-only or hidden. */
export function EntrantLink({ entrant, ...props }: TextProps & { entrant: Entrant }): ReactNode {
  const { t } = useTranslation();
  const name = <Text {...props}>{entrant.name ?? t("athlete.unnamed")}</Text>;
  if (entrant.id === null) {
    return (
      <View {...FRAME} justifyContent="center">
        {name}
      </View>
    );
  }
  return (
    <RouteLink href={getAthleteHref(entrant.id)}>
      <Touchable {...FRAME} hoverStyle={{ opacity: 0.75 }}>
        {name}
      </Touchable>
    </RouteLink>
  );
}
