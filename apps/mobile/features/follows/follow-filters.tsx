import { ATHLETE_ORDERS, isCategoryOf, type Gender } from "@set-a-set/domain";
import { ChipRow } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryFilter, GenderFilter } from "@/components/filters";
import { SelectChip } from "@/components/select-chip";
import type { FollowQuery } from "./use-followed-athletes";

interface FollowFiltersProps {
  query: FollowQuery;
  onChange: (query: FollowQuery) => void;
}

export function FollowFilters({ query, onChange }: FollowFiltersProps): ReactNode {
  const { t } = useTranslation("follows");

  function handleGenderChange(gender: Gender | undefined): void {
    const keepsCategory = !gender || isCategoryOf(gender, query.category ?? "");
    onChange({ ...query, gender, category: keepsCategory ? query.category : undefined });
  }

  return (
    <ChipRow>
      <SelectChip
        label={t("sort.label")}
        options={ATHLETE_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={query.order}
        onChange={(order) => onChange({ ...query, order })}
      />
      <GenderFilter value={query.gender} onChange={handleGenderChange} />
      <CategoryFilter
        gender={query.gender}
        value={query.category}
        onChange={(category) => onChange({ ...query, category })}
      />
    </ChipRow>
  );
}
