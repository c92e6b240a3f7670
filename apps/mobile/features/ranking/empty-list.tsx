import { Button, EmptyState } from "@set-a-set/ui";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function EmptyList(message: { title: string; description: string }): ReactNode {
  return <EmptyState icon={Users} {...message} />;
}

export function NoFilterResults({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation(["ranking", "search"]);
  return (
    <EmptyState icon={Users} title={t("empty.filtered")}>
      <Button label={t("search:clearFilters")} onPress={onClear} />
    </EmptyState>
  );
}
