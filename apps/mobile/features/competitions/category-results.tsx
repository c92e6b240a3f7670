import {
  findPodium,
  groupBy,
  listStages,
  type EventCategoryResults,
  type Phase,
} from "@set-a-set/domain";
import { RowsCard, SegmentedTabs, Text } from "@set-a-set/ui";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { SectionHeading, SectionList } from "@/components/section-list";
import { useMatchLabels } from "@/features/matches/use-match-labels";
import { useMe } from "@/lib/records";
import { createOptionalParam } from "@/lib/routing/param-schemas";
import { useRouteParams } from "@/lib/routing/use-route-params";
import { CompetitionRow } from "./competition-row";
import { GroupTable } from "./group-table";
import { MatchCard } from "./match-card";
import { Podium } from "./podium";

const STAGE_VIEWS = ["knockout", "groups", "other"] as const;
type StageView = (typeof STAGE_VIEWS)[number];

const paramsSchema = v.object({ view: createOptionalParam(v.picklist(STAGE_VIEWS)) });

const VIEWS_BY_PHASE: Record<Phase["kind"], StageView> = {
  knockout: "knockout",
  "third-place": "knockout",
  group: "groups",
  "single-group": "groups",
  unknown: "other",
};

/** One category's podium, then its knockout rounds from the final down, or its groups. */
export function CategoryResults({ competition, matches }: EventCategoryResults): ReactNode {
  const { t } = useTranslation("competitions");
  const { getPhaseLabel } = useMatchLabels();
  const myId = useMe()?.athleteId;
  const markedIds = useMemo(() => new Set(myId ? [myId] : []), [myId]);
  const podium = useMemo(() => findPodium(matches), [matches]);
  const stagesByView = useMemo(
    () => groupBy(listStages(matches), (stage) => VIEWS_BY_PHASE[stage.phase.kind]),
    [matches],
  );
  const views = [...stagesByView.keys()];
  const [params, setParams] = useRouteParams(paramsSchema);
  const view = views.find((candidate) => candidate === params.view) ?? views[0] ?? "other";

  const sections = (stagesByView.get(view) ?? []).map((stage) => ({
    key: stage.key,
    rows: stage.matches,
    header: (
      <>
        <SectionHeading title={getPhaseLabel(stage.phaseName) || t("otherMatches")} />
        {view === "groups" && <GroupTable matches={stage.matches} />}
      </>
    ),
  }));

  return (
    <SectionList
      sections={sections}
      renderRow={(match) => <MatchCard match={match} markedIds={markedIds} />}
      header={
        <>
          <RowsCard>
            <CompetitionRow competition={competition} />
          </RowsCard>
          {podium.length > 0 ? (
            <Podium podium={podium} />
          ) : (
            <Text variant="small" muted>
              {t("podium.unsettled")}
            </Text>
          )}
          {views.length > 1 && (
            <SegmentedTabs
              label={t("views.label")}
              options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={view}
              onChange={(value) => setParams({ view: value })}
            />
          )}
        </>
      }
      footer={
        view === "groups" && (
          <Text variant="caption" muted padding="$4">
            {t("table.rules")}
          </Text>
        )
      }
    />
  );
}
