import {
  filterSnapshots,
  findDefaultGraphSeason,
  listSeasons,
  type AthleteHistory,
} from "@set-a-set/domain";
import { Card, EmptyState, Section } from "@set-a-set/ui";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SeasonPicker } from "@/features/profile/season-picker";
import { LazyGraphCard } from "./lazy-graph-card";

/** The rating graph of one to six athletes, with its heading and season picker. */
export function RatingGraph({ histories }: { histories: readonly AthleteHistory[] }): ReactNode {
  const { t } = useTranslation(["graph", "common"]);
  const seasons = useMemo(() => listSeasons(...histories), [histories]);
  const defaultSeason = findDefaultGraphSeason(...histories.map(({ snapshots }) => snapshots));
  const [choice, setChoice] = useState<{ season: number | undefined }>();
  const season = choice ? choice.season : defaultSeason;
  const seriesList = useMemo(
    () => histories.map(({ snapshots }) => filterSnapshots(snapshots, season)),
    [histories, season],
  );

  return (
    <Section
      title={t("title")}
      action={
        <SeasonPicker
          seasons={seasons}
          allSeasonsLabel={t("common:season.all")}
          value={season}
          onChange={(value) => setChoice({ season: value })}
        />
      }
    >
      {seriesList.some((series) => series.length > 0) ? (
        <LazyGraphCard histories={histories} seriesList={seriesList} />
      ) : (
        <Card padding={0}>
          <EmptyState
            icon={ChartLine}
            title={t("empty.title")}
            description={t("empty.description")}
          />
        </Card>
      )}
    </Section>
  );
}
