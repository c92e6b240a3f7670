import { fitCategory, getCategories, hasRatingBand } from "@set-a-set/domain";
import { ChipScroller, EmptyState, LetterChips, ToggleChip } from "@set-a-set/ui";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GenderTabs, StateFilter } from "@/components/filters";
import { NoFilterResults } from "@/components/no-filter-results";
import { Screen } from "@/components/screen";
import { getPlayedSince, RecentPlayFilter } from "@/features/ranking/recent-play";
import { RisersList } from "@/features/ranking/risers-list";
import { StandingsList } from "@/features/ranking/standings-list";
import { ShareButton } from "@/features/share/share-button";
import { getDivisionsHref } from "@/lib/routing/hrefs";
import { divisionsParamsSchema, type DivisionsParams } from "@/lib/routing/list-params";
import { useRouteParams } from "@/lib/routing/use-route-params";
import { SaveDivision } from "./save-division";

export function DivisionsScreen(): ReactNode {
  const { t } = useTranslation(["ranking", "common"]);
  const [params, setParams] = useRouteParams(divisionsParamsSchema);
  const { view, gender, state, played, row } = params;
  const category = fitCategory(gender, params.category);
  const filter = { gender, category, state, playedSince: getPlayedSince(played) };
  const hasBand = hasRatingBand(gender, category);

  function changeList(changes: Partial<DivisionsParams>): void {
    setParams({ ...changes, row: undefined });
  }

  const controls = (
    <>
      <GenderTabs
        value={gender}
        onChange={(value) => changeList({ gender: value, category: fitCategory(value, category) })}
      />
      <LetterChips
        label={t("common:category.label")}
        letters={getCategories(gender)}
        value={category}
        onChange={(value) => changeList({ category: value })}
      />
      <ChipScroller>
        <StateFilter value={state} onChange={(value) => changeList({ state: value })} />
        <ToggleChip
          label={t("views.risers")}
          value={view === "risers"}
          onChange={(isOn) => changeList({ view: isOn ? "risers" : undefined })}
        />
        <RecentPlayFilter value={played} onChange={(value) => changeList({ played: value })} />
      </ChipScroller>
    </>
  );

  const emptyState =
    hasBand && (state || played) ? (
      <NoFilterResults onClear={() => changeList({ state: undefined, played: undefined })} />
    ) : (
      <EmptyState
        icon={Users}
        title={t("division.empty")}
        description={hasBand ? t("division.tryAnother") : t("division.noBand", { category })}
      />
    );

  const title = t("common:tabs.divisions");
  return (
    <Screen title={title} actions={<ShareButton title={title} path={getDivisionsHref(params)} />}>
      {view === "risers" ? (
        <RisersList filter={filter} controls={controls} />
      ) : (
        <StandingsList
          filter={filter}
          row={row}
          onJump={setParams}
          title={
            state
              ? t("division.titleInState", { category, state })
              : t("common:category.name", { category })
          }
          controls={controls}
          renderAction={(athleteCount) => (
            <SaveDivision filter={filter} athleteCount={athleteCount} />
          )}
          emptyState={emptyState}
        />
      )}
    </Screen>
  );
}
