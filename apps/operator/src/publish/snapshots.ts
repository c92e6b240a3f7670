import { sql } from "kysely";
import { mergeRows } from "./merge-rows";
import { executeStatement, type PublishContext, type Sql } from "./publish-context";
import { isCategoryOfGender, selectBandCategory } from "./rating-bands";
import { rejectRepeatedRows, rejectRows, rejectUnknownAthletes } from "./reject-rows";

/** A rating with no category must not move the athlete: only a new past week takes its band. */
const FILL_MISSING_CATEGORIES = sql`
  update staged_ratings as staged
  set category = coalesce(
    (
      select case when next.week_start = staged.week_start or next.rating = staged.rating
        then next.category else ${selectBandCategory(sql`athletes.gender`, sql`staged.rating`)} end
      from rating_snapshots as next
      where next.athlete_id = staged.athlete_id and next.week_start >= staged.week_start
      order by next.week_start limit 1
    ),
    athletes.category
  )
  from athletes where athletes.id = staged.athlete_id and staged.category is null
`;

async function rejectInvalidRatings(context: PublishContext): Promise<void> {
  await rejectUnknownAthletes(context, "staged_ratings", "athlete_id");
  await rejectRows(context, {
    deletion: sql`
      delete from staged_ratings as staged using athletes
      where athletes.id = staged.athlete_id
        and not ${isCategoryOfGender(sql`athletes.gender`, sql`staged.category`)}
    `,
    cause: sql`format('category %s does not exist for gender %s', staged.category, athletes.gender)`,
  });
  const keyColumns = ["athlete_id", "week_start"];
  await rejectRepeatedRows(context, "staged_ratings", keyColumns, "athlete and week");
  await rejectRows(context, {
    deletion: sql`
      delete from staged_ratings as staged using staged_athletes as athlete
      where athlete.id = staged.athlete_id and athlete.week_start = staged.week_start
        and (athlete.rating <> staged.rating or athlete.category <> staged.category)
    `,
    cause: sql`format('%s gives another rating or category for this week', athlete.location)`,
  });
}

function mergeSnapshots(context: PublishContext, rows: Sql): Promise<number> {
  return mergeRows(context, {
    table: "rating_snapshots",
    rows,
    keyColumns: ["athlete_id", "week_start"],
    valueColumns: ["rating", "category"],
  });
}

/** After a gender is corrected, past snapshots may be in categories that only men have. */
function correctImpossibleCategories(context: PublishContext): Promise<number> {
  return executeStatement(
    context,
    sql`
      update rating_snapshots as snapshot
      set category = ${selectBandCategory(sql`athletes.gender`, sql`snapshot.rating`)}
      from athletes
      where athletes.id = snapshot.athlete_id and athletes.updated_at = ${context.now}
        and not ${isCategoryOfGender(sql`athletes.gender`, sql`snapshot.category`)}
    `,
  );
}

export async function publishSnapshots(context: PublishContext): Promise<number> {
  const correctedCount = await correctImpossibleCategories(context);
  const listedCount = await mergeSnapshots(
    context,
    sql`select id as athlete_id, week_start, rating, category from staged_athletes`,
  );
  await rejectInvalidRatings(context);
  await executeStatement(context, FILL_MISSING_CATEGORIES);
  const ratingCount = await mergeSnapshots(context, sql`select * from staged_ratings`);
  return correctedCount + listedCount + ratingCount;
}
