import { isStatisticName, MEDALS, type MatchSelection } from "@set-a-set/domain";
import * as v from "valibot";
import {
  athleteIdParamSchema,
  createOptionalParam,
  integerParamSchema,
} from "@/lib/routing/param-schemas";
import { useRouteParams } from "@/lib/routing/use-route-params";

const paramsSchema = v.object({
  id: createOptionalParam(athleteIdParamSchema),
  opponent: createOptionalParam(athleteIdParamSchema),
  season: createOptionalParam(integerParamSchema),
  week: createOptionalParam(v.pipe(v.string(), v.isoDate())),
  statistic: createOptionalParam(v.pipe(v.string(), v.guard(isStatisticName))),
  medal: createOptionalParam(v.pipe(v.string(), v.picklist(MEDALS))),
});

/** The parameters of the routes under `/athletes/{id}`. An invalid one is undefined. */
export function useAthleteParams(): MatchSelection & { id?: string } {
  const [params] = useRouteParams(paramsSchema);
  return params;
}
