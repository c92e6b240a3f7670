import { useClub, useClubMatches } from "@set-a-set/api-client";
import type { ClubProfile } from "@set-a-set/domain";
import { CardsSkeleton, Column, SegmentedTabs } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { ShareButton } from "@/features/share/share-button";
import { getClubHref } from "@/lib/routing/hrefs";
import { useRouteParams } from "@/lib/routing/use-route-params";
import { ClubCard } from "./club-card";
import { ClubMovers } from "./club-movers";
import { ClubResults } from "./club-results";
import { ClubRoster } from "./club-roster";

const VIEWS = ["athletes", "movers", "results"] as const;

const paramsSchema = v.object({ id: v.string(), view: v.fallback(v.picklist(VIEWS), "athletes") });

export function ClubScreen(): ReactNode {
  const { t } = useTranslation(["clubs", "common"]);
  const [{ id, view }, setParams] = useRouteParams(paramsSchema);
  const profile = useClub(id);
  // Requested in every view, so that a club opened once has its results offline too.
  const results = useClubMatches(id);
  const name = profile.data?.club.name;

  function renderView({ club, ranks, athletes }: ClubProfile): ReactNode {
    const header = (
      <>
        <ClubCard club={club} ranks={ranks} />
        <SegmentedTabs
          label={t("common:view")}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={(value) => setParams({ view: value })}
        />
      </>
    );
    switch (view) {
      case "athletes":
        return <ClubRoster athletes={athletes} header={header} />;
      case "movers":
        return <ClubMovers athletes={athletes} header={header} />;
      case "results":
        return <ClubResults athletes={athletes} results={results} header={header} />;
    }
  }

  return (
    <Screen
      title={t("title")}
      pageTitle={name}
      actions={name !== undefined && <ShareButton title={name} path={getClubHref(id, view)} />}
    >
      <ResourceView
        resource={profile}
        skeleton={
          <Column paddingHorizontal="$4" paddingTop="$2">
            <CardsSkeleton heights={[220, 44, 60, 60]} />
          </Column>
        }
      >
        {renderView}
      </ResourceView>
    </Screen>
  );
}
