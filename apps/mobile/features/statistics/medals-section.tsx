import { countMedals, MEDALS } from "@set-a-set/domain";
import { Card, Section, Text, Touchable, View } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { MedalMark } from "@/features/matches/medal-mark";
import { getMatchesHref } from "@/lib/routing/hrefs";
import type { StatisticsScope } from "./statistics-scope";

const TILE_STYLE = { flex: 1, alignItems: "center", gap: "$0.5", paddingVertical: "$3" } as const;

export function MedalsSection({ scope }: { scope: StatisticsScope }): ReactNode {
  const { t } = useTranslation(["statistics", "matches"]);
  const { athleteId, season, careerMatches } = scope;
  const medalCounts = countMedals(careerMatches, season);

  const tiles = MEDALS.map((medal) => {
    const { count, matches } = medalCounts[medal];
    const content = (
      <>
        <MedalMark medal={medal} size={34} />
        <Text variant="figure" numeric>
          {count}
        </Text>
        <Text variant="small">{t(`medals.${medal}`)}</Text>
        <Text variant="caption" strong={count > 0} color={count > 0 ? "$accent" : "$muted"}>
          {t("matches:matchCount", { count: matches.length })}
        </Text>
      </>
    );
    if (count === 0) {
      return (
        <View key={medal} {...TILE_STYLE}>
          {content}
        </View>
      );
    }
    return (
      <RouteLink key={medal} href={getMatchesHref(athleteId, { season, medal })}>
        <Touchable {...TILE_STYLE}>{content}</Touchable>
      </RouteLink>
    );
  });

  return (
    <Section title={t("medals.title")}>
      <Card flexDirection="row" padding={0} gap={0}>
        {tiles}
      </Card>
      <Text variant="caption" muted>
        {t("medals.footnote")}
      </Text>
    </Section>
  );
}
