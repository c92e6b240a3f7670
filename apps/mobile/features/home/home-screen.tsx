import { useRefreshScope } from "@set-a-set/api-client";
import { MAX_COMPARED_COUNT } from "@set-a-set/domain";
import { Button, IconButton, Section, View } from "@set-a-set/ui";
import ChartLine from "lucide-react-native/icons/chart-line";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoFilterResults } from "@/components/no-filter-results";
import { RouteLink } from "@/components/route-link";
import { Screen } from "@/components/screen";
import { ScreenList } from "@/components/screen-list";
import { FollowCard } from "@/features/follows/follow-card";
import { FollowFilters } from "@/features/follows/follow-filters";
import { NoFollows } from "@/features/follows/no-follows";
import { useFollowedAthletes, type FollowQuery } from "@/features/follows/use-followed-athletes";
import { GroupSheetLink } from "@/features/group-sheet/group-sheet-link";
import { MyRatingCard } from "@/features/me/my-rating-card";
import { useFollows, useMe } from "@/lib/records";
import { getCompareHref, getComparePickerHref } from "@/lib/routing/hrefs";
import { DataUpdated } from "./data-updated";
import { WeekDigestSection } from "./week-digest-section";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(["follows", "notes", "compare", "common"]);
  const me = useMe();
  const followCount = useFollows().length;
  const refreshScope = useRefreshScope();
  const [query, setQuery] = useState<FollowQuery>({ order: "rating" });
  const follows = useFollowedAthletes(query);

  // Compare opens its picker by itself for fewer than two athletes.
  const visibleIds = follows.flatMap(({ data }) => data?.id ?? []);
  const compareHref =
    visibleIds.length <= MAX_COMPARED_COUNT ? getCompareHref(visibleIds) : getComparePickerHref([]);

  function renderFooter(): ReactNode {
    if (followCount === 0) {
      return (
        <View paddingHorizontal="$4">
          <NoFollows />
          {!me && <GroupSheetLink />}
        </View>
      );
    }
    if (follows.length === 0) {
      return <NoFilterResults onClear={() => setQuery({ order: query.order })} />;
    }
    const hasFailed = follows.some(({ status }) => status === "offline" || status === "failed");
    return (
      hasFailed && (
        <Button
          alignSelf="center"
          marginTop="$3"
          label={t("common:actions.retry")}
          onPress={() => void refreshScope()}
        />
      )
    );
  }

  return (
    <Screen
      title={t("common:appName")}
      actions={
        <RouteLink href="/notes">
          <IconButton icon={NotebookPen} label={t("notes:title")} />
        </RouteLink>
      }
    >
      <ScreenList
        data={follows}
        keyExtractor={({ id }) => id}
        renderItem={(follow) => <FollowCard follow={follow} />}
        header={
          <>
            <DataUpdated />
            {me && <MyRatingCard me={me} />}
            {(me !== null || followCount > 0) && <GroupSheetLink />}
            {followCount > 1 && <WeekDigestSection />}
            {followCount > 0 && (
              <Section
                title={t("title")}
                action={
                  <RouteLink href={compareHref}>
                    <Button variant="plain" icon={ChartLine} label={t("compare:title")} />
                  </RouteLink>
                }
              >
                {followCount > 1 && <FollowFilters query={query} onChange={setQuery} />}
              </Section>
            )}
          </>
        }
        footer={renderFooter()}
      />
    </Screen>
  );
}
