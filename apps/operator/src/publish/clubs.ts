import { sql } from "kysely";
import { mergeRows } from "./merge-rows";
import { executeStatement, type PublishContext } from "./publish-context";
import { rejectRepeatedRows } from "./reject-rows";

/**
 * People type the state in its own column, not as a suffix. Such a label means the club that a
 * clubs file described in the athlete's state; only a clubs file supplies a city.
 */
const RESOLVE_UNSUFFIXED_LABELS = sql`
  update staged_athletes as staged
  set club_id = clubs.id, club_name = clubs.name, club_state = clubs.state
  from clubs
  where staged.club_state is null and clubs.city <> ''
    and clubs.id = staged.club_id || '-' || lower(staged.state)
    and not exists (select from clubs as stateless where stateless.id = staged.club_id)
`;

/** Of several spellings, the stored one stays while any athlete uses it; else the commonest wins. */
const CLUBS_OF_ATHLETES = sql`
  select distinct on (club_id) club_id as id, club_name as name, club_state as state
  from staged_athletes left join clubs on clubs.id = club_id
  where club_id is not null and club_id not in (select id from staged_clubs)
  group by club_id, club_name, club_state, clubs.name
  order by club_id, club_name = clubs.name desc, count(*) desc, club_name collate "C"
`;

export async function publishClubs(context: PublishContext): Promise<number> {
  await rejectRepeatedRows(context, "staged_clubs", ["id"], "club");
  const describedCount = await mergeRows(context, {
    table: "clubs",
    rows: sql`select id, name, state, coalesce(city, '') as city from staged_clubs`,
    keyColumns: ["id"],
    valueColumns: ["name", "state", "city"],
    onUpdate: { city: sql`coalesce(nullif(incoming.city, ''), stored.city)` },
  });
  await executeStatement(context, RESOLVE_UNSUFFIXED_LABELS);
  const labelledCount = await mergeRows(context, {
    table: "clubs",
    rows: CLUBS_OF_ATHLETES,
    keyColumns: ["id"],
    valueColumns: ["name", "state"],
  });
  return describedCount + labelledCount;
}
