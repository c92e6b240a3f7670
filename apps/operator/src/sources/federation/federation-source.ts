import type { ImportContext, ImportSource } from "../../import/source";
import type { CrawlContext } from "./crawl/crawl-context";
import { getStagedState, loadPublishedState, publishCrawlState } from "./crawl/crawl-state";
import { stageEvents, type EventSelection } from "./crawl/events";
import { stageProfiles } from "./crawl/profiles";
import { stageRankingLists } from "./crawl/ranking-lists";
import { stageRatingLists } from "./crawl/rating-lists";
import { createSiteClient, type SiteConnection } from "./site/site-connection";

async function createCrawlContext(
  connection: SiteConnection,
  context: ImportContext,
): Promise<CrawlContext> {
  return {
    ...context,
    client: createSiteClient(connection, {
      signal: context.signal,
      onRequest: (kind) => context.addCount(`${kind} requests`),
    }),
    published: await loadPublishedState(context.database),
    resumed: getStagedState(context.resumedUnits.values()),
  };
}

export function createFederationSource(
  connection: SiteConnection,
  selection: EventSelection = {},
): ImportSource {
  return {
    name: "federation",
    stage: async (importContext) => {
      const context = await createCrawlContext(connection, importContext);
      const athletes = await stageRatingLists(context);
      await stageRankingLists(context);
      // Profiles follow the lists directly, so that both describe the same ratings.
      await stageProfiles(context, athletes);
      await stageEvents(context, selection);
    },
    publishState: publishCrawlState,
  };
}
