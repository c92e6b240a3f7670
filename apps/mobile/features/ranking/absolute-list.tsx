import { useAbsoluteStandings } from "@set-a-set/api-client";
import type { AbsoluteStandingsQuery } from "@set-a-set/domain";
import { PositionBadge, Text } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AthleteListRow } from "@/components/athlete-list-row";
import { useFormatters } from "@/lib/language/use-formatters";
import { AthletePageList } from "./athlete-page-list";
import { ListHeader } from "./list-header";

interface AbsoluteListProps {
  filter: AbsoluteStandingsQuery;
  controls: ReactNode;
  emptyState: ReactNode;
}

/** One division of the federation's Ranking Absoluto. */
export function AbsoluteList({ filter, controls, emptyState }: AbsoluteListProps): ReactNode {
  const { t } = useTranslation("ranking");
  const { formatInteger } = useFormatters();
  const pages = useAbsoluteStandings(filter);
  const { division, state } = filter;
  return (
    <AthletePageList
      pages={pages}
      renderRow={(athlete) => (
        <AthleteListRow
          athlete={athlete}
          leading={<PositionBadge position={athlete.position} />}
          detail={state && t("nationalPosition", { position: athlete.publishedPosition })}
          figure={formatInteger(athlete.points)}
          caption={
            <Text variant="caption" muted>
              {t("absolute.points")}
            </Text>
          }
        />
      )}
      header={
        <ListHeader
          controls={controls}
          title={
            state
              ? t("absolute.titleInState", { division, state })
              : t("absolute.title", { division })
          }
          description={t("absolute.description")}
        />
      }
      emptyState={emptyState}
    />
  );
}
