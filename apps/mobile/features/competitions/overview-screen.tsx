import { useCompetition } from "@set-a-set/api-client";
import { filterEventCategories, type CompetitionOverview } from "@set-a-set/domain";
import { CardsSkeleton, EmptyState, TableCard, Text, View, YStack } from "@set-a-set/ui";
import SearchX from "lucide-react-native/icons/search-x";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { ScreenList } from "@/components/screen-list";
import { SearchBox } from "@/components/search-box";
import { ShareButton } from "@/features/share/share-button";
import { joinDetails } from "@/lib/language/formatters";
import { getCompetitionHref } from "@/lib/routing/hrefs";
import { CategoryCard } from "./category-card";
import { useCompetitionDetails } from "./use-competition-details";

const MIN_SEARCHABLE_CATEGORY_COUNT = 6;

function CompetitionCard({ competition, categories }: CompetitionOverview): ReactNode {
  const { t } = useTranslation(["competitions", "matches"]);
  const details = useCompetitionDetails(competition);
  const matchCount = categories.reduce((sum, category) => sum + category.matchCount, 0);
  return (
    <TableCard gap="$2">
      <Text variant="title" role="heading" aria-level={2} color="$onTable">
        {competition.name}
      </Text>
      <YStack>
        <Text variant="small" strong color="$onTable">
          {details}
        </Text>
        <Text variant="small" color="$onTableMuted">
          {joinDetails(
            t("categoryCount", { count: categories.length }),
            t("matches:matchCount", { count: matchCount }),
          )}
        </Text>
      </YStack>
    </TableCard>
  );
}

/** A competition's categories, each with its podium. */
export function OverviewScreen({ competitionId }: { competitionId: string }): ReactNode {
  const { t } = useTranslation("competitions");
  const overview = useCompetition(competitionId);
  const [text, setText] = useState("");
  const q = useDeferredValue(text);
  const categories = filterEventCategories(overview.data?.categories ?? [], q);
  const name = overview.data?.competition.name;

  return (
    <Screen
      title={t("competition")}
      pageTitle={name}
      actions={
        name !== undefined && <ShareButton title={name} path={getCompetitionHref(competitionId)} />
      }
    >
      <ScreenList
        data={categories}
        keyExtractor={(category) => `category/${category.name}`}
        renderItem={(category) => (
          <CategoryCard competitionId={competitionId} category={category} />
        )}
        header={
          overview.data && (
            <>
              <CompetitionCard {...overview.data} />
              {overview.data.categories.length >= MIN_SEARCHABLE_CATEGORY_COUNT && (
                <SearchBox label={t("categoryField")} value={text} onChangeText={setText} />
              )}
            </>
          )
        }
        footer={
          <ResourceView
            resource={overview}
            skeleton={
              <View paddingHorizontal="$4" paddingTop="$2">
                <CardsSkeleton heights={[136, 228, 228]} />
              </View>
            }
          >
            {() =>
              categories.length === 0 &&
              q !== "" && (
                <EmptyState
                  icon={SearchX}
                  title={t("noCategoryResults.title")}
                  description={t("noCategoryResults.description")}
                />
              )
            }
          </ResourceView>
        }
      />
    </Screen>
  );
}
