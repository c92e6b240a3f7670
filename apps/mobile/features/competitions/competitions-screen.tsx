import { createTextMatcher, groupBy } from "@set-a-set/domain";
import { Column, EmptyState, View } from "@set-a-set/ui";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { SeasonFilter } from "@/components/filters";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { SearchBox } from "@/components/search-box";
import { SectionHeading, SectionList } from "@/components/section-list";
import { useSearchText } from "@/features/search/use-search-text";
import { useFormatters } from "@/lib/language/use-formatters";
import { createOptionalParam, integerParamSchema } from "@/lib/routing/param-schemas";
import { useRouteParams } from "@/lib/routing/use-route-params";
import { CompetitionRow } from "./competition-row";
import { useCompetitionPages } from "./use-competition-pages";

const MIN_ROW_COUNT = 30;

const paramsSchema = v.object({ season: createOptionalParam(integerParamSchema) });

export function CompetitionsScreen(): ReactNode {
  const { t } = useTranslation("competitions");
  const { formatMonthOfYear } = useFormatters();
  const [{ season }, setParams] = useRouteParams(paramsSchema);
  const [text, setText] = useState("");
  const q = useSearchText(text);
  const { seasons, competitions, lastPage, loadMore } = useCompetitionPages(season);
  const results = useMemo(() => {
    const isMatch = createTextMatcher(q);
    return competitions.filter((competition) => isMatch(competition.name));
  }, [competitions, q]);

  // A list too short to scroll would never reach its end, and so never search earlier seasons.
  useEffect(() => {
    if (results.length < MIN_ROW_COUNT) loadMore?.();
  }, [results, loadMore]);

  const resultsByMonth = groupBy(results, ({ endDate }) => endDate.slice(0, "YYYY-MM".length));
  const sections = Array.from(resultsByMonth, ([key, rows]) => ({
    key,
    rows,
    header: <SectionHeading title={formatMonthOfYear(rows[0].endDate)} />,
  }));
  const emptyKey = seasons.length === 0 ? "empty" : "noResults";
  const emptyState = (
    <EmptyState
      icon={CalendarX}
      title={t(`${emptyKey}.title`)}
      description={t(`${emptyKey}.description`)}
    />
  );

  return (
    <Screen title={t("title")}>
      <Column paddingHorizontal="$4" paddingVertical="$1" flexDirection="row" gap="$2">
        <View flex={1}>
          <SearchBox
            label={t("field")}
            placeholder={t("fieldPlaceholder")}
            value={text}
            onChangeText={setText}
          />
        </View>
        <SeasonFilter
          seasons={seasons}
          value={season}
          onChange={(value) => setParams({ season: value })}
        />
      </Column>
      <SectionList
        // A new filter starts at the top of its results.
        key={`${season}/${q}`}
        sections={sections}
        renderRow={(competition) => <CompetitionRow competition={competition} />}
        onEndReached={loadMore}
        footer={
          <ResourceView resource={lastPage}>
            {() => results.length === 0 && !loadMore && emptyState}
          </ResourceView>
        }
      />
    </Screen>
  );
}
