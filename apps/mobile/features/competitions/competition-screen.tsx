import type { ReactNode } from "react";
import * as v from "valibot";
import { createOptionalParam } from "@/lib/routing/param-schemas";
import { useRouteParams } from "@/lib/routing/use-route-params";
import { CategoryScreen } from "./category-screen";
import { OverviewScreen } from "./overview-screen";

const paramsSchema = v.object({ id: v.string(), category: createOptionalParam(v.string()) });

export function CompetitionScreen(): ReactNode {
  const [{ id, category }] = useRouteParams(paramsSchema);
  if (category === undefined) return <OverviewScreen competitionId={id} />;
  return <CategoryScreen competitionId={id} category={category} />;
}
