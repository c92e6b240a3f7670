import { sql } from "kysely";
import type { PublishContext } from "../publish-context";
import { changeMatches } from "./changed-matches";
import { FIRST_FILE_PLAY_ORDER } from "./play-order";

const HAS_FEDERATION_KEY = sql`play_order < ${sql.lit(FIRST_FILE_PLAY_ORDER)}`;

/**
 * The federation's stored matches that are missing from a category that it has just published again.
 * A category with no result is left alone, because that is also how a faulty reply can look.
 * Staging has no index on ids, so `not exists` could run in quadratic time where `except` cannot.
 */
export const WITHDRAWN_MATCH_IDS = sql`
  select id from matches
  where ${HAS_FEDERATION_KEY}
    and (competition_id, coalesce(event_category, '')) in (
      select competition_id, coalesce(event_category, '') from staged_matches
      where ${HAS_FEDERATION_KEY}
    )
  except select id from staged_matches
  except select match_id from staged_rejections
`;

export function deleteWithdrawnMatches(context: PublishContext): Promise<number> {
  return changeMatches(context, sql`delete from matches where id in (${WITHDRAWN_MATCH_IDS})`);
}
