import { fitAbsoluteDivision, getAbsoluteDivisions, type Gender } from "@set-a-set/domain";
import { ChipRow, Column, EmptyState, LetterChips, View, ViewTabs, XStack } from "@set-a-set/ui";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GenderTabs, StateFilter } from "@/components/filters";
import { NoFilterResults } from "@/components/no-filter-results";
import { Screen } from "@/components/screen";
import { CompetitionsLink } from "@/features/competitions/competitions-link";
import { ShareButton } from "@/features/share/share-button";
import { getRankingHref } from "@/lib/routing/hrefs";
import { RANKING_VIEWS, rankingParamsSchema, type RankingParams } from "@/lib/routing/list-params";
import { useRouteParams } from "@/lib/routing/use-route-params";
import { AbsoluteList } from "./absolute-list";
import { ClubRankingList } from "./club-ranking-list";
import { getPlayedSince, RecentPlayFilter } from "./recent-play";
import { RisersList } from "./risers-list";
import { StandingsList } from "./standings-list";

export function RankingScreen(): ReactNode {
  const { t } = useTranslation(["ranking", "common"]);
  const [params, setParams] = useRouteParams(rankingParamsSchema);
  const { view, gender, state, row } = params;
  const played = view === "rating" ? params.played : undefined;
  const division = view === "absolute" ? fitAbsoluteDivision(gender, params.division) : undefined;

  function changeList(changes: Partial<RankingParams>): void {
    setParams({ ...changes, row: undefined });
  }

  function handleGenderChange(nextGender: Gender): void {
    changeList({
      gender: nextGender,
      division: division && fitAbsoluteDivision(nextGender, division),
    });
  }

  const controls = (
    <>
      <XStack gap="$2">
        <View flex={1}>
          <GenderTabs value={gender} onChange={handleGenderChange} />
        </View>
        <StateFilter value={state} onChange={(value) => changeList({ state: value })} />
      </XStack>
      {division && (
        <LetterChips
          label={t("absolute.division")}
          letters={getAbsoluteDivisions(gender)}
          value={division}
          onChange={(value) => changeList({ division: value })}
        />
      )}
      {view === "rating" && (
        <ChipRow>
          <RecentPlayFilter value={played} onChange={(value) => changeList({ played: value })} />
        </ChipRow>
      )}
    </>
  );

  const emptyState =
    state || played ? (
      <NoFilterResults onClear={() => changeList({ state: undefined, played: undefined })} />
    ) : (
      <EmptyState icon={Users} title={t("empty.title")} description={t("empty.description")} />
    );

  return (
    <Screen
      title={t("common:tabs.ranking")}
      actions={
        <>
          <CompetitionsLink />
          <ShareButton
            title={t("common:tabs.ranking")}
            path={getRankingHref({ ...params, played, division })}
          />
        </>
      }
    >
      <Column paddingHorizontal="$4">
        <ViewTabs
          label={t("common:view")}
          options={RANKING_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={(value) => changeList({ view: value })}
        />
      </Column>
      {view === "rating" && (
        <StandingsList
          filter={{ gender, state, playedSince: getPlayedSince(played) }}
          row={row}
          onJump={setParams}
          title={state ? t("rating.titleInState", { state }) : t("rating.title")}
          controls={controls}
          emptyState={emptyState}
        />
      )}
      {view === "risers" && <RisersList filter={{ gender, state }} controls={controls} />}
      {view === "clubs" && (
        <ClubRankingList filter={{ gender, state }} controls={controls} emptyState={emptyState} />
      )}
      {division && (
        <AbsoluteList
          filter={{ gender, division, state }}
          controls={controls}
          emptyState={emptyState}
        />
      )}
    </Screen>
  );
}
