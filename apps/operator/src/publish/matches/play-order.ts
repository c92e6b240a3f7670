import { sql } from "kysely";
import { executeStatement, type PublishContext } from "../publish-context";

/** Above every federation match key, so that a file's matches follow the federation's on one day. */
export const FIRST_FILE_PLAY_ORDER = 10 ** 12;

/** Returns the number to add to a staged `row_order` to order it after the stored matches of its day. */
export async function getPlayOrderOffset({ transaction }: PublishContext): Promise<number> {
  const { maxPlayOrder } = await transaction
    .selectFrom("matches")
    .select((query) => query.fn.max<number | null>("play_order").as("maxPlayOrder"))
    .where(sql<boolean>`date in (select date from staged_matches)`)
    .executeTakeFirstOrThrow();
  return Math.max(maxPlayOrder ?? 0, FIRST_FILE_PLAY_ORDER);
}

/**
 * A corrected match keeps its order. Only a file that holds a whole day of a competition, in
 * another order or with rows inserted, reorders that day; it never overrides the federation's keys.
 */
export async function reorderCompleteDays(context: PublishContext, offset: number): Promise<void> {
  if (context.sourceName === "federation" || offset === FIRST_FILE_PLAY_ORDER) return;
  await executeStatement(
    context,
    sql`
      with ordered as (
        select staged.competition_id, staged.date, stored.play_order as stored_order,
          coalesce(stored.play_order, ${offset} + row_order)
            < lag(coalesce(stored.play_order, ${offset} + row_order)) over (
              partition by staged.competition_id, staged.date order by row_order
            ) as is_out_of_order
        from staged_matches as staged left join matches as stored using (id, competition_id, date)
      ), days as (
        select competition_id, date,
          count(*) filter (where stored_order > ${FIRST_FILE_PLAY_ORDER}) as repeated_count
        from ordered group by competition_id, date having bool_or(is_out_of_order)
      ), complete_days as materialized (
        select competition_id, date from days join matches using (competition_id, date)
        group by competition_id, date, repeated_count having count(*) = repeated_count
      )
      update staged_matches set play_order = ${offset} + row_order
      where (competition_id, date) in (select * from complete_days)
    `,
  );
}
