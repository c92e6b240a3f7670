import { GENDERS, getCategories, getRatingBands } from "@set-a-set/domain";
import { sql } from "kysely";
import type { Sql } from "./publish-context";

/** Builds the SQL form of `getCategoryForRating` from the domain's bands. */
export function selectBandCategory(gender: Sql, rating: Sql): Sql {
  const branches = GENDERS.flatMap((bandGender) =>
    getRatingBands(bandGender).map(
      ({ category, minRating }) => sql`
        when ${gender} = ${sql.lit(bandGender)} and ${rating} >= ${sql.lit(minRating)}
        then ${sql.lit(category)}
      `,
    ),
  );
  return sql`case ${sql.join(branches, sql` `)} end`;
}

/** SQL counterpart of the domain's `isCategoryOf`. */
export function isCategoryOfGender(gender: Sql, category: Sql): Sql {
  return sql`(${gender} = 'M' or ${category} in (${sql.join(getCategories("F"))}))`;
}
