import { useAthleteHistory } from "@set-a-set/api-client";
import { Column, ListSkeleton } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { useAthleteParams } from "@/features/profile/use-athlete-params";
import { ExportButton } from "@/features/share/export-button";
import { MatchList } from "./match-list";

export function MatchesScreen(): ReactNode {
  const { t } = useTranslation("matches");
  const { id, ...selection } = useAthleteParams();
  const history = useAthleteHistory(id);
  return (
    <Screen title={t("title")} actions={history.data && <ExportButton history={history.data} />}>
      <ResourceView
        resource={history}
        skeleton={
          <Column>
            <ListSkeleton />
          </Column>
        }
      >
        {(data) => <MatchList history={data} selection={selection} />}
      </ResourceView>
    </Screen>
  );
}
