import { describe, expect, test } from "vitest";
import { describeError } from "../../import/import-error";
import { writeTemporaryFile } from "../../test/temporary-files";
import { createCsvSource } from "./csv-source";

const HEADER = "federation_id,name,gender,club,state,category,rating";
const ROW = "4471,Ana Conceição,F,Clube - SP,SP,C,1420";
const MATCHES_HEADER = "competition,date,athlete_a,athlete_b,sets,sets_a,sets_b,winner";

async function readCsv(content: string | Uint8Array) {
  const records = [];
  await createCsvSource([await writeTemporaryFile(content)]).stage({
    today: "2025-12-01",
    signal: new AbortController().signal,
    stageUnit: async (unit) => {
      for await (const batch of unit.records) records.push(...batch);
    },
    addCount: () => {},
    reportProgress: () => {},
  });
  return records;
}

test.each([
  ["nothing unusual", `${HEADER}\n${ROW}\n`],
  ["a byte order mark and CRLF", `\ufeff${HEADER}\r\n${ROW}\r\n`],
  [
    "semicolons and a thousands separator",
    `${HEADER}\n${ROW}`.replaceAll(",", ";").replace("1420", "1.420"),
  ],
  [
    "words for the gender and state",
    `${HEADER}\n4471,Ana Conceição,Mulher,Clube - SP,sao paulo,C,1420`,
  ],
  ["tabs", `${HEADER}\n${ROW}`.replaceAll(",", "\t")],
  ["a title and empty rows", `sep=,\n"Atletas; março" de 2025\n\n${HEADER}\n,,,,,,\n${ROW}\n\n`],
  ["a title of two lines", `"Atletas\r\nmarço"\r\n${HEADER}\r\n${ROW}`],
  ["a repeated header", `${HEADER}\n${ROW}\n${HEADER}`],
  ["an empty first and last column", `,${HEADER},\n,${ROW},`],
  ["padding around quotes", `${HEADER}\n 4471 , "Ana Conceição" , F , Clube - SP , SP , C , 1420 `],
  [
    "other spellings, order and columns",
    "Rating,NAME,Notes,Federation ID,Gender,Club,State,Category\n1420,Ana Conceição,x,4471,feminino,Clube - SP,sp,rating c",
  ],
])("a file with %s gives the clean record", async (_, content) => {
  expect(await readCsv(content)).toMatchObject([
    {
      kind: "athlete",
      id: 4471,
      name: "Ana Conceição",
      gender: "F",
      clubLabel: "Clube - SP",
      state: "SP",
      category: "C",
      rating: 1420,
    },
  ]);
});

test("a file of several batches loses no row and splits no character", async () => {
  const records = await readCsv(`${HEADER}\n${`${ROW}\n`.repeat(4500)}`);
  expect(records.filter((record) => record.name === "Ana Conceição")).toHaveLength(4500);
});

describe("a bad row", () => {
  test("is rejected with its line in the file", async () => {
    const records = await readCsv(`Title\n${HEADER}\n\n1,"Two\nLines",F,,,C,1\n2,Bia,F,,,C,14.2`);
    expect(records.at(-1)).toEqual({
      kind: "rejection",
      location: "input.csv, line 6",
      cause: 'rating must be an integer, received "14.2"',
    });
  });

  test("is not misread when an unquoted delimiter splits a cell", async () => {
    expect(await readCsv(`${HEADER}\n1,Ana,F,,,C,1,420`)).toMatchObject([
      { kind: "rejection", cause: expect.stringContaining("8 cells") },
    ]);
  });
});

test.each([
  ["11-8 9-11 11-6 11-4,,,", { setsA: 3, setsB: 1, winnerSide: "A" }],
  ["11-8 3-2,,,b", { winnerSide: "B" }],
  ["11-8 11-6 11-4,3,1,", { setsA: 3, setsB: 1 }],
  ["wo,0,3,", { walkover: true, winnerSide: "B" }],
  ["wo,,,", { walkover: true, winnerSide: null }],
  ["0x3 (W.O.),,,", { walkover: true, sets: [], setsB: 3, winnerSide: "B" }],
  ["11-0 11-0 11-0 wo,,,", { walkover: true, sets: [], setsA: 3, winnerSide: "A" }],
  ["1x3,,,", { sets: [], setsA: 1, setsB: 3, winnerSide: "B" }],
  ["3-1,0,3,", { sets: [{ pointsA: 3, pointsB: 1 }], setsA: 0, setsB: 3 }],
  ["3x1 11-8 9-11 11-6 11-4,,,", { setsA: 3, setsB: 1 }],
  ["11-8 11-9 2-0 desist.,,,B", { walkover: false, sets: [{}, {}, {}], winnerSide: "B" }],
  ["11-8 11-9 2-0 desist.,,,", { kind: "rejection" }],
  ["11-8 wo,,,", { kind: "rejection" }],
])("the result %s is %j", async (result, expected) => {
  expect(await readCsv(`${MATCHES_HEADER}\nCopa,10/03/2025,1,2,${result}`)).toMatchObject([
    expected,
  ]);
});

test.each([
  ["is Latin-1", Buffer.from(`${HEADER}\n${ROW}`, "latin1"), 'save it as "CSV UTF-8"'],
  ["is UTF-16", Buffer.from(`\ufeff${HEADER}\n${ROW}`, "utf16le"), 'save it as "CSV UTF-8"'],
  ["is empty", "", "no header"],
  ["lacks a column", `${HEADER.replace(",gender", "")},city`, "add gender"],
  ["repeats a column", `${HEADER},Rating`, "rating twice"],
  ["never closes a quote", `${HEADER}\n${ROW}\n1,"Bia\n${ROW}`, "quote"],
  [
    "is month first",
    `${MATCHES_HEADER}\nCopa,03/04/2025,1,2,wo\nCopa,03/25/2025,1,2,wo`,
    "month first, such as 03/25/2025",
  ],
])("a file that %s is refused with the cause", async (_, content, expected) => {
  expect(await readCsv(content).catch(describeError)).toContain(expected);
});
