import { Icon, Text, Touchable, XStack } from "@set-a-set/ui";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Swords from "lucide-react-native/icons/swords";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { getHeadToHeadHref, getMatchesHref, getStatisticsHref } from "@/lib/routing/hrefs";

const LINKS = [
  { name: "matches", icon: ListOrdered, getHref: getMatchesHref },
  { name: "head-to-head", icon: Swords, getHref: getHeadToHeadHref },
  { name: "stats", icon: ChartColumn, getHref: getStatisticsHref },
] as const;

export function ProfileLinks({ athleteId }: { athleteId: string }): ReactNode {
  const { t } = useTranslation("profile");
  return (
    <XStack flexWrap="wrap" gap="$2">
      {LINKS.map(({ name, icon, getHref }) => (
        <RouteLink key={name} href={getHref(athleteId)}>
          <Touchable
            flexGrow={1}
            alignItems="center"
            gap="$1"
            paddingHorizontal="$0.5"
            paddingVertical="$3"
            borderRadius="$3"
            backgroundColor="$accentSoft"
            hoverStyle={{ opacity: 0.85 }}
          >
            <Icon icon={icon} color="accent" />
            <Text variant="small" strong color="$accent" textAlign="center">
              {t(`links.${name}`)}
            </Text>
          </Touchable>
        </RouteLink>
      ))}
    </XStack>
  );
}
