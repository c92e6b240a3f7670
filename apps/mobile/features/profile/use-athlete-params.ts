import { isStatisticName, MEDALS, type MatchSelection } from "@set-a-set/domain";
import * as v from "valibot";
import { createOptionalParam, integerParamSchema } from "@/lib/routing/param-schemas";
import { useRouteParams } from "@/lib/routing/use-route-params";

const athleteIdSchema = v.pipe(v.string(), v.digits(), v.maxLength(20));

const paramsSchema = v.object({
  id: createOptionalParam(athleteIdSchema),
  opponent: createOptionalParam(athleteIdSchema),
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
