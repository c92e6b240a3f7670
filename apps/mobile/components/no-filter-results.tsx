import { Button, EmptyState } from "@set-a-set/ui";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function NoFilterResults({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t("status.noFilterResults")}>
      <Button label={t("actions.clearFilters")} onPress={onClear} />
    </EmptyState>
  );
}
