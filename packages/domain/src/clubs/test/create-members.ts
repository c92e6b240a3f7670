import type { DirectoryRecord } from "../../directory/directory-payload";

export function createMembers(
  clubId: string,
  ratings: number[],
  fields: Partial<DirectoryRecord> = {},
) {
  return ratings.map((rating) => ({ clubId, rating, ...fields }));
}

/** Five members who all have `rating`. */
export function createTeam(clubId: string, rating: number, fields: Partial<DirectoryRecord> = {}) {
  return createMembers(clubId, Array(5).fill(rating), fields);
}
