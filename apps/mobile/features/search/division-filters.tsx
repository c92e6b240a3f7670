import { isCategoryOf, type AthleteFilter, type Gender } from "@set-a-set/domain";
import type { ReactNode } from "react";
import { CategoryFilter, GenderFilter } from "@/components/filters";

export type DivisionFilter = Pick<AthleteFilter, "gender" | "category">;

interface DivisionFiltersProps {
  value: DivisionFilter;
  onChange: (value: DivisionFilter) => void;
}

/** A gender chip and a category chip. Choosing a gender clears a category that it lacks. */
export function DivisionFilters({ value, onChange }: DivisionFiltersProps): ReactNode {
  const { gender, category } = value;

  function handleGenderChange(nextGender: Gender | undefined): void {
    const keepsCategory = !nextGender || isCategoryOf(nextGender, category ?? "");
    onChange({ gender: nextGender, category: keepsCategory ? category : undefined });
  }

  return (
    <>
      <GenderFilter value={gender} onChange={handleGenderChange} />
      <CategoryFilter
        gender={gender}
        value={category}
        onChange={(nextCategory) => onChange({ gender, category: nextCategory })}
      />
    </>
  );
}
