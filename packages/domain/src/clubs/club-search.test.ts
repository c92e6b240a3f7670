import { expect, test } from "vitest";
import { parseClubLabel } from "../athletes/club";
import { createDirectory } from "../directory/test/directory-builders";
import { MAX_CLUB_RESULTS, searchClubs, type ClubSearchQuery } from "./club-search";

/** Searches a directory that has one athlete for each of `labels`. */
async function searchLabels(labels: string[], query: ClubSearchQuery) {
  const clubs = labels.map((label) => ({ ...parseClubLabel(label)!, city: "" }));
  const directory = await createDirectory(
    clubs.map(({ id }) => ({ clubId: id })),
    { clubs },
  );
  const result = searchClubs(directory, query);
  return { ...result, ids: result.clubs.map(({ club }) => club.id) };
}

test.each(["tenis sant", "SANTOS", "clu tên"])("'%s' finds SANTOS TÊNIS CLUBE", async (q) => {
  const { ids } = await searchLabels(["SANTOS TÊNIS CLUBE", "TÊNIS PAULISTA"], { q });
  expect(ids).toEqual(["santostenisclube"]);
});

test.each(["", "%", "antos"])("'%s' finds no club", async (q) => {
  expect((await searchLabels(["SANTOS"], { q })).ids).toEqual([]);
});

test("a whole word comes before a prefix, and then the larger club", async () => {
  const { ids } = await searchLabels(["SANTANA", "SANTAREM", "SANTAREM", "SANTA FE"], {
    q: "santa",
  });
  expect(ids).toEqual(["santafe", "santarem", "santana"]);
});

test("a state keeps only its own clubs", async () => {
  const { ids } = await searchLabels(["NIPO - SP", "NIPO - PR"], { q: "nipo", state: "PR" });
  expect(ids).toEqual(["nipo-pr"]);
});

test("results past the limit are reported as truncated", async () => {
  const labels = Array.from({ length: MAX_CLUB_RESULTS + 1 }, (_, index) => `CLUBE ${index}`);
  const { ids, truncated } = await searchLabels(labels, { q: "clube" });
  expect([ids.length, truncated]).toEqual([MAX_CLUB_RESULTS, true]);
});
