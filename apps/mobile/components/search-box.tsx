import { MAX_QUERY_LENGTH } from "@set-a-set/domain";
import { SearchField } from "@set-a-set/ui";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function SearchBox(
  props: Omit<ComponentProps<typeof SearchField>, "clearLabel">,
): ReactNode {
  const { t } = useTranslation();
  return (
    <SearchField clearLabel={t("actions.clearText")} maxLength={MAX_QUERY_LENGTH} {...props} />
  );
}
