import { sql, type RawBuilder } from "kysely";

export const ANONYMOUS_ID_PREFIX = "hidden-";

/**
 * A match key leads to both athletes on the federation's site. Keys are few enough to try them all,
 * so the hash includes a secret that never leaves the database.
 */
export function anonymizeMatchId(matchId: RawBuilder<unknown>): RawBuilder<string> {
  const hash = sql`sha256(convert_to((select secret from export_secret) || ${matchId}, 'UTF8'))`;
  return sql`(${sql.lit(ANONYMOUS_ID_PREFIX)} || left(encode(${hash}, 'hex'), 20))`;
}
