import { sql, type Expression, type RawBuilder } from "kysely";

/** Aggregates `item`, an expression over the columns of `query`, into a JSON array in row order. */
export function aggregateRows<Item>(
  query: Expression<unknown>,
  item: Expression<Item>,
): RawBuilder<Item[]> {
  return sql`(select coalesce(json_agg(${item}), '[]') from ${query} as source)`;
}
