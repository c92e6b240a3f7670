import type { AbsoluteRankingEntry } from "@set-a-set/domain";
import { Icon, ListRow, RowsCard, Section, Text, YStack } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { useFormatters } from "@/lib/language/use-formatters";
import { getRankingHref } from "@/lib/routing/hrefs";

export function AbsoluteRankings({
  entries,
}: {
  entries: readonly AbsoluteRankingEntry[];
}): ReactNode {
  const { t } = useTranslation(["profile", "common"]);
  const { formatInteger } = useFormatters();
  if (entries.length === 0) return null;
  return (
    <Section title={t("absolute.title")}>
      <RowsCard>
        {entries.map(({ gender, division, position, points }) => (
          <RouteLink
            key={gender + division}
            href={getRankingHref({ view: "absolute", gender, division })}
          >
            <ListRow>
              <YStack flex={1}>
                <Text strong>{t("absolute.division", { division })}</Text>
                <Text variant="small" muted>
                  {t("absolute.points", { points: formatInteger(points) })}
                </Text>
              </YStack>
              <Text variant="title" numeric>
                {t("common:position", { position })}
              </Text>
              <Icon icon={ChevronRight} color="muted" size={18} />
            </ListRow>
          </RouteLink>
        ))}
      </RowsCard>
    </Section>
  );
}
