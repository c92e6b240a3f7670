import { ATHLETE_ORDERS } from "@set-a-set/domain";
import { ChipScroller } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectChip } from "@/components/select-chip";
import { DivisionFilters } from "@/features/search/division-filters";
import type { FollowQuery } from "./use-followed-athletes";

interface FollowFiltersProps {
  query: FollowQuery;
  onChange: (query: FollowQuery) => void;
}

export function FollowFilters({ query, onChange }: FollowFiltersProps): ReactNode {
  const { t } = useTranslation("follows");
  return (
    <ChipScroller>
      <SelectChip
        label={t("sort.label")}
        options={ATHLETE_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={query.order}
        onChange={(order) => onChange({ ...query, order })}
      />
      <DivisionFilters value={query} onChange={(filter) => onChange({ ...query, ...filter })} />
    </ChipScroller>
  );
}
