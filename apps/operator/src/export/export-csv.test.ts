import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import fc from "fast-check";
import { sql } from "kysely";
import { beforeEach, describe, expect, test } from "vitest";
import { hideAthlete } from "../hiding/hide-athlete";
import { createCsvSource } from "../sources/csv/csv-source";
import { escapeCell, unescapeCell } from "../sources/csv/formula-escape";
import { setUpImportHarness } from "../test/import-harness";
import { createAthlete, createMatch, createRating, createScore } from "../test/records";
import { createTemporaryDirectory } from "../test/temporary-files";
import { exportCsv } from "./export-csv";

const { clear, database, pool, importFromFile, importFromSite, runSource, selectValues } =
  await setUpImportHarness();

const CHILD = { id: 55501, name: "Zuleide Maria Quaresma", ratingBefore: 3777, ratingChange: -333 };
const UNLISTED_CHILD = { id: 55502, name: "Yolanda Xavier" };

async function exportFiles() {
  const paths = await exportCsv(pool, await createTemporaryDirectory());
  const entries = await Promise.all(
    paths.map(async (path) => [basename(path), await readFile(path, "utf8")]),
  );
  const importWeeksLater = () => runSource(createCsvSource(paths), { today: "2025-06-04" });
  return { contents: Object.fromEntries(entries), importWeeksLater };
}

async function importSampleData() {
  await importFromSite([
    createAthlete(1, { clubLabel: 'GRÊMIO, "UNIÃO" - PA' }),
    createAthlete(2),
    createAthlete(4, { name: "=Cmd|' /c calc'!A0", clubLabel: "@CLUBE;=1+1 - SP - SP" }),
    createAthlete(CHILD.id, { name: CHILD.name, rating: 3444, clubLabel: "FAMÍLIA QUARESMA" }),
    createMatch({ id: "1973009", playOrder: 1973009, ...createScore("8-11 6-11 4-10") }),
    createMatch({ id: "1973008", playOrder: 1973008, athleteB: CHILD }),
    createMatch({ id: "1973007", playOrder: 1973007, athleteA: UNLISTED_CHILD }),
    createMatch({ id: "999", playOrder: 999, walkover: true, sets: [] }),
  ]);
  await importFromFile([
    createAthlete(3, { active: false, week: "2024-01-01", clubLabel: "Sem Estado", state: "RJ" }),
    { kind: "club", location: "club", name: "Sem Estado", state: "RJ", city: "Niterói" },
    createRating("2024-12-30", 1300),
    createMatch({
      id: undefined,
      eventId: undefined,
      competitionName: "+Taça",
      level: "Regional",
      athleteB: { name: "Zé" },
    }),
  ]);
}

test("text that a spreadsheet would run is escaped, and a negative number is not", async () => {
  await importSampleData();
  const { contents } = await exportFiles();
  expect(contents["athletes.csv"]).toContain(
    `4,"'=Cmd|' /c calc'!A0",F,"'@CLUBE;=1+1 - SP - SP",SP`,
  );
  expect(contents["matches.csv"]).toContain(",3777,-333,");
});

describe("an escaped cell", async () => {
  const unit = fc.constantFrom("'", "=", "+", "-", "@", '"', "1", "a", "NULL", "\\N");
  const texts = fc.sample(fc.string({ unit, maxLength: 4 }), 1000);
  const { rows } = await sql<{ cell: string }>`
    select ${escapeCell(sql`text`)} as cell from unnest(${texts}::text[]) as text
  `.execute(database);
  const cells = rows.map(({ cell }) => cell);

  test("never starts a formula", () => {
    expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  });

  test("is read back unchanged", () => {
    expect(cells.map(unescapeCell)).toEqual(texts);
  });
});

describe.each([
  ["nobody hidden", []],
  ["hidden athletes", [CHILD.id, UNLISTED_CHILD.id]],
])("an export with %s", (_, hiddenIds) => {
  beforeEach(async () => {
    await importSampleData();
    for (const id of hiddenIds) await hideAthlete(database, id);
  });

  test("gives the same files through an empty database", async () => {
    const { contents, importWeeksLater } = await exportFiles();
    await clear();
    expect(await importWeeksLater()).toMatchObject({ status: "ok", rejections: [] });
    expect((await exportFiles()).contents).toEqual(contents);
  });

  test("changes nothing in the database that it came from", async () => {
    const { importWeeksLater } = await exportFiles();
    expect(await importWeeksLater()).toMatchObject({
      status: "ok",
      rowsChanged: 0,
      rejections: [],
    });
  });
});

describe("hidden athletes", () => {
  beforeEach(async () => {
    await importSampleData();
    for (const { id } of [CHILD, UNLISTED_CHILD]) await hideAthlete(database, id);
  });

  test("leave no number, name, rating, club or match key", async () => {
    const text = Object.values((await exportFiles()).contents).join("");
    expect(text).not.toMatch(/\b(5550\d|Zuleide|Quaresma|Yolanda|3777|3444|333|197300[78])\b/i);
  });

  test("leave no name on a side that has no number", async () => {
    await importFromFile([createMatch({ athleteB: { name: "ZULEIDE  QUARESMA" } })]);
    expect((await exportFiles()).contents["matches.csv"]).not.toContain("Zuleide");
  });

  test("leave their opponents' records whole", async () => {
    const { importWeeksLater } = await exportFiles();
    await clear();
    await importWeeksLater();
    expect(await selectValues("select form from athletes order by id limit 2")).toEqual([
      "WLW",
      "WL",
    ]);
  });
});
