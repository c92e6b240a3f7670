import { useStandings, type StandingsFilter } from "@set-a-set/api-client";
import { PODIUM_SIZE } from "@set-a-set/domain";
import { Button } from "@set-a-set/ui";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AthletePageList } from "./athlete-page-list";
import { JumpBar } from "./jump-bar";
import { ListHeader } from "./list-header";
import { StandingListRow } from "./standing-list-row";
import type { JumpTarget } from "./use-my-standing";

const LOADED_ROWS_ABOVE = 25;
const VISIBLE_ROWS_ABOVE = 2;
const MAX_MEDAL_COUNT = 6;

interface StandingsListProps {
  filter: StandingsFilter;
  /** The index of the row to open at. The list then loads from just above that row. */
  row: number | undefined;
  onJump: (target: JumpTarget) => void;
  title: string;
  controls: ReactNode;
  emptyState: ReactNode;
  renderAction?: (athleteCount: number) => ReactNode;
}

/** A division or the national ranking, by rating. */
export function StandingsList({
  filter,
  row = 0,
  onJump,
  title,
  controls,
  emptyState,
  renderAction,
}: StandingsListProps): ReactNode {
  const { t } = useTranslation("ranking");
  const offset = Math.max(0, row - LOADED_ROWS_ABOVE);
  const pages = useStandings({ ...filter, offset });
  const [jumpCount, setJumpCount] = useState(0);
  const { category, state, playedSince } = filter;
  const showsNationalRank = !category && Boolean(state ?? playedSince);
  const athletes = pages.data?.athletes ?? [];
  // The list may have shrunk since a link was shared, so `row` can be out of range.
  const scrollIndex = Math.min(row - offset, athletes.length) - VISIBLE_ROWS_ABOVE;
  // Thousands of newcomers can share the first position of the lowest category.
  const rowAfterMedals = athletes[MAX_MEDAL_COUNT];
  const showsMedals = offset === 0 && (!rowAfterMedals || rowAfterMedals.position > PODIUM_SIZE);

  function handleJump(target: JumpTarget): void {
    setJumpCount(jumpCount + 1);
    onJump(target);
  }

  return (
    <>
      <AthletePageList
        // The list applies `initialScrollIndex` once, so every jump needs a new list.
        key={`${row}/${jumpCount}`}
        initialScrollIndex={scrollIndex > 0 ? scrollIndex : undefined}
        pages={pages}
        renderRow={(athlete) => (
          <StandingListRow
            athlete={athlete}
            showsNationalRank={showsNationalRank}
            showsMedal={showsMedals}
          />
        )}
        emptyState={emptyState}
        header={
          <>
            <ListHeader
              controls={controls}
              title={title}
              description={pages.data ? t("athleteCount", { count: pages.data.total }) : ""}
              action={pages.data && renderAction?.(pages.data.total)}
            />
            {offset > 0 && (
              <Button
                icon={ChevronsUp}
                label={t("jump.showHigher")}
                onPress={() => handleJump({ row: Math.min(offset, pages.data?.total ?? offset) })}
              />
            )}
          </>
        }
      />
      <JumpBar filter={filter} isAtTop={offset === 0} onJump={handleJump} />
    </>
  );
}
