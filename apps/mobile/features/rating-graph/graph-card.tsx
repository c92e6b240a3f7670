import type { AthleteHistory } from "@set-a-set/domain";
import { Card } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { AthleteGraph } from "./athlete-graph";
import { ComparisonGraph } from "./comparison-graph";
import type { Series } from "./graph-layout";

export interface GraphCardProps {
  histories: readonly AthleteHistory[];
  /** The snapshots to draw of each of `histories`. At least one series must have some. */
  seriesList: readonly Series[];
}

/** The entry of the lazy chunk, which holds victory-native and gesture-handler. */
export function GraphCard({ histories, seriesList }: GraphCardProps): ReactNode {
  const [firstHistory] = histories;
  return (
    <Card padding="$3" gap="$2">
      {firstHistory && histories.length === 1 ? (
        <AthleteGraph history={firstHistory} seriesList={seriesList} />
      ) : (
        <ComparisonGraph histories={histories} seriesList={seriesList} />
      )}
    </Card>
  );
}
