import { useClubSearch, useSavedDataNotice, useSearch } from "@set-a-set/api-client";
import { MAX_SEARCH_RESULTS, type SearchQuery, type SearchResult } from "@set-a-set/domain";
import { Button, ChipScroller, EmptyState, Text, XStack, YStack } from "@set-a-set/ui";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AthleteListRow } from "@/components/athlete-list-row";
import { StateFilter } from "@/components/filters";
import { ResourceView } from "@/components/resource-view";
import { ScreenList } from "@/components/screen-list";
import { SaveForOffline } from "@/features/offline/save-for-offline";
import { DivisionFilters } from "./division-filters";
import { FoundClubs } from "./found-clubs";
import { SearchPrompt } from "./search-prompt";

type SearchFilters = Pick<SearchQuery, "state" | "gender" | "category">;

function ResultSummary({ athletes, truncated }: SearchResult): ReactNode {
  const { t } = useTranslation(["search", "ranking"]);
  if (athletes.length === 0) return null;
  return (
    <XStack flexWrap="wrap" alignItems="center" columnGap="$2">
      <Text variant="caption" muted flexGrow={1} flexShrink={1} flexBasis={100}>
        {truncated
          ? t("truncated", { limit: MAX_SEARCH_RESULTS })
          : t("ranking:athleteCount", { count: athletes.length })}
      </Text>
      <SaveForOffline athleteIds={athletes.map(({ id }) => id)} />
    </XStack>
  );
}

/** Memoized, so that a keystroke renders only the search box. */
export const SearchResults = memo(function SearchResults({ q }: { q: string }): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const [filters, setFilters] = useState<SearchFilters>({});
  const hasFilter = Object.values(filters).some(Boolean);
  const isSearching = q !== "" || hasFilter;
  const results = useSearch(isSearching ? { q, ...filters } : null);
  const clubResults = useClubSearch(q === "" ? null : { q, state: filters.state });
  const { isOffline } = useSavedDataNotice();

  function changeFilters(changes: SearchFilters): void {
    setFilters({ ...filters, ...changes });
  }

  const emptyState = (
    <EmptyState icon={SearchX} title={t("empty.title")} description={t("empty.description")}>
      {hasFilter && (
        <Button label={t("common:actions.clearFilters")} onPress={() => setFilters({})} />
      )}
    </EmptyState>
  );

  return (
    <ScreenList
      // A new query starts at the top of its results.
      key={q}
      data={results.data?.athletes}
      keyExtractor={(athlete) => athlete.id}
      renderItem={(athlete) => <AthleteListRow athlete={athlete} />}
      header={
        <YStack gap="$2">
          <ChipScroller>
            <StateFilter value={filters.state} onChange={(state) => changeFilters({ state })} />
            <DivisionFilters value={filters} onChange={changeFilters} />
          </ChipScroller>
          {isOffline && (
            <Text variant="small" strong muted>
              {t("savedData")}
            </Text>
          )}
          <FoundClubs clubs={clubResults.data?.clubs ?? []} />
          {results.data && <ResultSummary {...results.data} />}
        </YStack>
      }
      footer={
        isSearching ? (
          <ResourceView resource={results}>
            {({ athletes }) => athletes.length === 0 && emptyState}
          </ResourceView>
        ) : (
          <SearchPrompt />
        )
      }
    />
  );
});
