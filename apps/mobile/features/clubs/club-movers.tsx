import { listMovers, type AthleteRow } from "@set-a-set/domain";
import { EmptyState } from "@set-a-set/ui";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionHeading, SectionList } from "@/components/section-list";
import { MoverRow } from "@/features/ranking/mover-row";

interface ClubMoversProps {
  athletes: readonly AthleteRow[];
  header: ReactNode;
}

/** The club's gains of the week, then its losses, each with the largest first. */
export function ClubMovers({ athletes, header }: ClubMoversProps): ReactNode {
  const { t } = useTranslation(["clubs", "common"]);
  const movers = listMovers(athletes);
  return (
    <SectionList
      header={header}
      sections={[
        {
          key: "up",
          header: <SectionHeading title={t("movers.up")} />,
          rows: movers.filter((athlete) => athlete.weeklyChange > 0),
        },
        {
          key: "down",
          header: <SectionHeading title={t("movers.down")} />,
          rows: movers.filter((athlete) => athlete.weeklyChange < 0).reverse(),
        },
      ]}
      renderRow={(athlete) => (
        <MoverRow
          athlete={athlete}
          showsClub={false}
          detail={t("common:category.name", { category: athlete.category })}
        />
      )}
      footer={
        movers.length === 0 && (
          <EmptyState
            icon={TrendingUp}
            title={t("movers.empty.title")}
            description={t("movers.empty.description")}
          />
        )
      }
    />
  );
}
