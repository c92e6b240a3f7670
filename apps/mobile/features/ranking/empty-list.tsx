import { Button, EmptyState } from "@set-a-set/ui";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface EmptyListProps {
  /** Shown when no filter is to blame. */
  title: string;
  description: string;
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function EmptyList({ isFiltered, onClearFilters, ...message }: EmptyListProps): ReactNode {
  const { t } = useTranslation(["ranking", "search"]);
  if (!isFiltered) return <EmptyState icon={Users} {...message} />;
  return (
    <EmptyState icon={Users} title={t("empty.filtered")}>
      <Button label={t("search:clearFilters")} onPress={onClearFilters} />
    </EmptyState>
  );
}
