import { StaticRow, Text } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** A row that has a short `status` in place of figures. */
export function StatusRow({ title, status }: { title: string; status: string }): ReactNode {
  return (
    <StaticRow justifyContent="space-between" flexWrap="wrap" rowGap={0}>
      <Text variant="small" strong>
        {title}
      </Text>
      <Text variant="small" muted>
        {status}
      </Text>
    </StaticRow>
  );
}

/** A row whose figures need a history that is not on the device. */
export function MissingHistoryRow({
  title,
  isLoading,
}: {
  title: string;
  isLoading: boolean;
}): ReactNode {
  const { t } = useTranslation(["matchup", "common"]);
  return (
    <StatusRow title={title} status={t(isLoading ? "common:status.loading" : "needsConnection")} />
  );
}
