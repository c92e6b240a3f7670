import { sql } from "kysely";
import type { Sql } from "./publish-context";

/** SQL counterpart of the domain's `splitWords`, with the words joined by spaces. */
export function foldWords(text: Sql): Sql {
  const unaccented = sql`regexp_replace(normalize(${text}, nfkd), '[\\u0300-\\u036f]', '', 'g')`;
  return sql`trim(regexp_replace(lower(${unaccented}), '[^a-z0-9]+', ' ', 'g'))`;
}

/** SQL counterpart of the domain's `foldOuterWords`. */
export function foldOuterWords(name: Sql): Sql {
  return sql`regexp_replace(${foldWords(name)}, ' .* ', ' ')`;
}

/** Initials and particles are left out, because short forms add and drop them. */
function listNameWords(name: Sql): Sql {
  const words = sql`regexp_replace(${foldWords(name)}, ' ([a-z]|d[aeo]|d[ao]s)(?= )', '', 'g')`;
  return sql`string_to_array(${words}, ' ')`;
}

/** True if `fullName` has every word of `name`. */
export function isShortForm(name: Sql, fullName: Sql): Sql {
  return sql`(${name} = ${fullName} or ${listNameWords(name)} <@ ${listNameWords(fullName)})`;
}

export function isFullerName(fullName: Sql, name: Sql): Sql {
  return sql`(length(${fullName}) > length(${name}) and ${isShortForm(name, fullName)})`;
}

/** True if the two names can be forms of one name. */
export function isCompatibleName(left: Sql, right: Sql): Sql {
  return sql`(${isShortForm(left, right)} or ${isShortForm(right, left)})`;
}

/** True if `name` is `fullName` without its middle names, as result cards print it. */
export function isFirstAndLastName(name: Sql, fullName: Sql): Sql {
  return sql`(
    length(${fullName}) > length(${name})
    and ${foldWords(name)} = ${foldWords(sql`regexp_replace(${fullName}, ' .* ', ' ')`)}
  )`;
}
