import { useRisers, type StandingsFilter } from "@set-a-set/api-client";
import { EmptyState, PositionBadge } from "@set-a-set/ui";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AthletePageList } from "./athlete-page-list";
import { ListHeader } from "./list-header";
import { MoverRow } from "./mover-row";

interface RisersListProps {
  filter: StandingsFilter;
  controls: ReactNode;
}

export function RisersList({ filter, controls }: RisersListProps): ReactNode {
  const { t } = useTranslation("ranking");
  const pages = useRisers(filter);
  const { state } = filter;
  return (
    <AthletePageList
      pages={pages}
      renderRow={(athlete) => (
        <MoverRow athlete={athlete} leading={<PositionBadge position={athlete.position} />} />
      )}
      header={
        <ListHeader
          controls={controls}
          title={state ? t("risers.titleInState", { state }) : t("risers.title")}
          description={t("risers.description")}
        />
      }
      emptyState={
        <EmptyState
          icon={TrendingUp}
          title={t("risers.empty.title")}
          description={t("risers.empty.description")}
        />
      }
    />
  );
}
