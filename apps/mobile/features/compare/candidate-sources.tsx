import { useAthletes, useSearch, useStandings } from "@set-a-set/api-client";
import {
  fitCategory,
  GENDERS,
  getCategories,
  sortAthletes,
  type AthleteRow,
  type Category,
  type Gender,
  type StateCode,
} from "@set-a-set/domain";
import { ChipScroller } from "@set-a-set/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StateFilter } from "@/components/filters";
import { SelectChip } from "@/components/select-chip";
import { useFollows, useMe } from "@/lib/records";
import { CandidateList, type SelectionProps } from "./candidate-list";

export function SearchCandidates({ q, ...selection }: SelectionProps & { q: string }): ReactNode {
  const { t } = useTranslation("search");
  const results = useSearch({ q });
  return (
    <CandidateList
      athletes={results.data?.athletes ?? []}
      resource={results}
      emptyTitle={t("empty.title")}
      {...selection}
    />
  );
}

/** Lists the follows, and "me" even when not followed. */
export function FollowCandidates(selection: SelectionProps): ReactNode {
  const { t } = useTranslation("compare");
  const athleteIds = [...useFollows(), useMe()].flatMap((record) => record?.athleteId ?? []);
  const rows = useAthletes([...new Set(athleteIds)]);
  return (
    <CandidateList
      athletes={sortAthletes(rows.data ?? [], "rating")}
      resource={rows}
      emptyTitle={t("picker.noFollows")}
      {...selection}
    />
  );
}

interface Division {
  gender: Gender;
  category: Category;
  state?: StateCode;
}

/** Lists a division, at first that of `referenceAthlete`. */
export function DivisionCandidates({
  referenceAthlete,
  ...selection
}: SelectionProps & { referenceAthlete: AthleteRow | undefined }): ReactNode {
  const { t } = useTranslation(["common", "ranking"]);
  const [division, setDivision] = useState<Division>({
    gender: referenceAthlete?.gender ?? "M",
    category: referenceAthlete?.category ?? "A",
  });
  const standings = useStandings(division);

  function handleGenderChange(gender: Gender): void {
    setDivision({ ...division, gender, category: fitCategory(gender, division.category) });
  }

  return (
    <CandidateList
      athletes={standings.data?.athletes ?? []}
      resource={standings}
      emptyTitle={t("ranking:division.empty")}
      onEndReached={standings.loadMore}
      header={
        <ChipScroller>
          <SelectChip
            label={t("gender.label")}
            options={GENDERS.map((value) => ({ value, label: t(`gender.${value}`) }))}
            value={division.gender}
            onChange={handleGenderChange}
          />
          <SelectChip
            label={t("category.label")}
            options={getCategories(division.gender).map((value) => ({
              value,
              label: t("category.name", { category: value }),
            }))}
            value={division.category}
            onChange={(category) => setDivision({ ...division, category })}
          />
          <StateFilter
            value={division.state}
            onChange={(state) => setDivision({ ...division, state })}
          />
        </ChipScroller>
      }
      {...selection}
    />
  );
}
