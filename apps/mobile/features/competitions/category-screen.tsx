import { useEventCategory } from "@set-a-set/api-client";
import { CardsSkeleton, Column } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { ShareButton } from "@/features/share/share-button";
import { joinDetails } from "@/lib/language/formatters";
import { getCompetitionHref } from "@/lib/routing/hrefs";
import { CategoryResults } from "./category-results";

interface CategoryScreenProps {
  competitionId: string;
  /** Empty for the matches that have no category. */
  category: string;
}

export function CategoryScreen({ competitionId, category }: CategoryScreenProps): ReactNode {
  const { t } = useTranslation("competitions");
  const results = useEventCategory(competitionId, category);
  const title = category || t("noCategory");
  const pageTitle = joinDetails(title, results.data?.competition.name);
  return (
    <Screen
      title={title}
      pageTitle={pageTitle}
      actions={
        results.data && (
          <ShareButton title={pageTitle} path={getCompetitionHref(competitionId, category)} />
        )
      }
    >
      <ResourceView
        resource={results}
        skeleton={
          <Column paddingHorizontal="$4" paddingTop="$2">
            <CardsSkeleton heights={[72, 220, 44, 90]} />
          </Column>
        }
      >
        {(data) => <CategoryResults {...data} />}
      </ResourceView>
    </Screen>
  );
}
