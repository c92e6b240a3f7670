import type { ImportContext, Unit } from "../../../import/source";
import type { SiteClient } from "../site/site-client";
import type { CrawlState, UnitState } from "./crawl-state";

export interface CrawlContext extends Omit<ImportContext, "stageUnit"> {
  client: SiteClient;
  /** What the published runs have read. */
  published: CrawlState;
  /** What interrupted or failed runs have staged since. */
  resumed: CrawlState;
  stageUnit: (unit: Unit & { state?: UnitState }) => Promise<void>;
}
