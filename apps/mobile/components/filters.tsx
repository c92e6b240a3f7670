import {
  GENDERS,
  getCategories,
  STATE_CODES,
  type Category,
  type Gender,
  type StateCode,
} from "@set-a-set/domain";
import { SegmentedTabs } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectChip } from "./select-chip";

interface FilterProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function GenderTabs(props: FilterProps<Gender>): ReactNode {
  const { t } = useTranslation();
  const options = GENDERS.map((value) => ({ value, label: t(`gender.${value}`) }));
  return <SegmentedTabs label={t("gender.label")} options={options} {...props} />;
}

export function GenderFilter(props: FilterProps<Gender | undefined>): ReactNode {
  const { t } = useTranslation();
  const options = [undefined, ...GENDERS].map((value) => ({
    value,
    label: t(`gender.${value ?? "all"}`),
  }));
  return <SelectChip label={t("gender.label")} options={options} {...props} />;
}

export function StateFilter(props: FilterProps<StateCode | undefined>): ReactNode {
  const { t } = useTranslation();
  const options = [undefined, ...STATE_CODES].map((value) => ({
    value,
    label: value ?? t("state.all"),
  }));
  return <SelectChip label={t("state.label")} options={options} {...props} />;
}

export function CategoryFilter({
  gender = "M",
  ...props
}: FilterProps<Category | undefined> & { gender?: Gender }): ReactNode {
  const { t } = useTranslation();
  const options = [undefined, ...getCategories(gender)].map((value) => ({
    value,
    label: value ? t("category.name", { category: value }) : t("category.all"),
  }));
  return <SelectChip label={t("category.label")} options={options} {...props} />;
}

export function SeasonFilter({
  seasons,
  ...props
}: FilterProps<number | undefined> & { seasons: readonly number[] }): ReactNode {
  const { t } = useTranslation();
  const options = [undefined, ...seasons].map((value) => ({
    value,
    label: String(value ?? t("season.all")),
  }));
  return <SelectChip label={t("season.label")} options={options} {...props} />;
}
