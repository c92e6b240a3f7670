import { useSavedDataNotice, useSearch } from "@set-a-set/api-client";
import {
  isCategoryOf,
  MAX_SEARCH_RESULTS,
  type Gender,
  type SearchQuery,
  type SearchResult,
} from "@set-a-set/domain";
import { Button, ChipRow, Column, EmptyState, Text } from "@set-a-set/ui";
import SearchX from "lucide-react-native/icons/search-x";
import UserSearch from "lucide-react-native/icons/user-search";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AthleteListRow } from "@/components/athlete-list-row";
import { CategoryFilter, GenderFilter, StateFilter } from "@/components/filters";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { ScreenList } from "@/components/screen-list";
import { SearchBox } from "@/components/search-box";
import { useSearchText } from "./use-search-text";

type SearchFilters = Pick<SearchQuery, "state" | "gender" | "category">;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const [text, setText] = useState("");
  const [filters, setFilters] = useState<SearchFilters>({});
  const q = useSearchText(text);
  const hasFilter = Object.values(filters).some(Boolean);
  const isSearching = q !== "" || hasFilter;
  const results = useSearch(isSearching ? { q, ...filters } : null);
  const { isOffline } = useSavedDataNotice();

  function handleGenderChange(gender: Gender | undefined): void {
    const keepsCategory = !gender || isCategoryOf(gender, filters.category ?? "");
    setFilters({ ...filters, gender, category: keepsCategory ? filters.category : undefined });
  }

  function renderFooter({ athletes, truncated }: SearchResult): ReactNode {
    if (athletes.length === 0) {
      return (
        <EmptyState icon={SearchX} title={t("empty.title")} description={t("empty.description")}>
          {hasFilter && <Button label={t("clearFilters")} onPress={() => setFilters({})} />}
        </EmptyState>
      );
    }
    return (
      truncated && (
        <Text variant="small" muted textAlign="center" padding="$4">
          {t("truncated", { limit: MAX_SEARCH_RESULTS })}
        </Text>
      )
    );
  }

  return (
    <Screen title={t("common:tabs.search")}>
      <Column paddingHorizontal="$4" paddingTop="$2" paddingBottom="$1">
        <SearchBox label={t("field")} value={text} onChangeText={setText} />
      </Column>
      <ScreenList
        // A new query starts at the top of its results.
        key={q}
        data={isSearching ? results.data?.athletes : undefined}
        keyExtractor={(athlete) => athlete.id}
        renderItem={(athlete) => <AthleteListRow athlete={athlete} />}
        header={
          <>
            <ChipRow>
              <StateFilter
                value={filters.state}
                onChange={(state) => setFilters({ ...filters, state })}
              />
              <GenderFilter value={filters.gender} onChange={handleGenderChange} />
              <CategoryFilter
                gender={filters.gender}
                value={filters.category}
                onChange={(category) => setFilters({ ...filters, category })}
              />
            </ChipRow>
            {isOffline && (
              <Text variant="small" strong muted>
                {t("savedData")}
              </Text>
            )}
          </>
        }
        footer={
          isSearching ? (
            <ResourceView resource={results}>{renderFooter}</ResourceView>
          ) : (
            <EmptyState
              icon={UserSearch}
              title={t("prompt.title")}
              description={t("prompt.description")}
            />
          )
        }
      />
    </Screen>
  );
}
