import { useRefreshScope } from "@set-a-set/api-client";
import {
  compareAthletes,
  MIN_COMPARED_COUNT,
  shortenPersonName,
  type AthleteRow,
} from "@set-a-set/domain";
import { Button, CardsSkeleton, Text, YStack } from "@set-a-set/ui";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeferredSequence } from "@/components/deferred-sequence";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { ScreenScroll } from "@/components/screen-scroll";
import { RatingGraph } from "@/features/rating-graph/rating-graph";
import { ShareButton } from "@/features/share/share-button";
import { parseComparedIds } from "@/lib/routing/compare-params";
import { getCompareHref, getComparePickerHref } from "@/lib/routing/hrefs";
import { ComparedAthletesCard } from "./compared-athletes-card";
import { FiguresSection } from "./figures-section";
import { MeetingsSection } from "./meetings-section";
import { useComparedAthletes } from "./use-compared-athletes";

const GRAPH_SKELETON = <CardsSkeleton heights={[400]} />;

function joinNames(athletes: readonly AthleteRow[]): string {
  return athletes.map(({ name }) => shortenPersonName(name)).join(", ");
}

function MissingHistoriesNotice({ athletes }: { athletes: readonly AthleteRow[] }): ReactNode {
  const { t } = useTranslation(["compare", "common"]);
  const refreshScope = useRefreshScope();
  if (athletes.length === 0) return null;
  return (
    <YStack alignItems="flex-start">
      <Text variant="small" muted>
        {t("missingHistories", { names: joinNames(athletes) })}
      </Text>
      <Button
        variant="plain"
        label={t("common:actions.retry")}
        onPress={() => void refreshScope()}
      />
    </YStack>
  );
}

export function CompareScreen(): ReactNode {
  const { t } = useTranslation("compare");
  const athleteIds = parseComparedIds(useLocalSearchParams().athletes);
  const { lookups, columns, histories, isLoading } = useComparedAthletes(athleteIds);
  if (athleteIds.length < MIN_COMPARED_COUNT)
    return <Redirect href={getComparePickerHref(athleteIds)} />;

  const athletes = columns.map(({ athlete }) => athlete);
  const unsavedAthletes = athletes.filter(
    ({ id }) => !histories.some(({ athlete }) => athlete.id === id),
  );
  const { figureRows, meetingsRows } = compareAthletes(athletes, histories);
  // While no athlete can be shown, the screen shows the status of the first lookup.
  const blockingLookup = athletes.length === 0 ? lookups[0] : undefined;

  function renderComparison(): ReactNode {
    return (
      <>
        <ComparedAthletesCard lookups={lookups} columns={columns} />
        {!isLoading && <MissingHistoriesNotice athletes={unsavedAthletes} />}
        <DeferredSequence fallback={GRAPH_SKELETON}>
          {histories.length > 0 ? (
            <RatingGraph histories={histories} />
          ) : (
            isLoading && GRAPH_SKELETON
          )}
          <FiguresSection columns={columns} rows={figureRows} />
          {athletes.length >= MIN_COMPARED_COUNT && (
            <MeetingsSection columns={columns} rows={meetingsRows} />
          )}
        </DeferredSequence>
      </>
    );
  }

  return (
    <Screen
      title={t("title")}
      actions={
        athletes.length > 0 && (
          <ShareButton path={getCompareHref(athleteIds)} title={joinNames(athletes)} />
        )
      }
    >
      <ScreenScroll>
        {blockingLookup ? (
          <ResourceView resource={blockingLookup} skeleton={<CardsSkeleton heights={[160, 320]} />}>
            {renderComparison}
          </ResourceView>
        ) : (
          renderComparison()
        )}
      </ScreenScroll>
    </Screen>
  );
}
