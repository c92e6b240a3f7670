import fc from "fast-check";
import type { Club } from "../../athletes/club";
import { buildDirectory } from "../directory";
import { encodeDirectory, type DirectoryRecord, type DirectorySource } from "../directory-payload";

export const CLUBS: Club[] = [
  { id: "santos-sp", name: "SANTOS TÊNIS CLUBE", city: "Santos", state: "SP" },
  { id: "silva-rj", name: "Academia Silva", city: "", state: "RJ" },
  { id: "ace", name: "A.C.E. Saúde", city: "", state: null },
];

export function createRecord(fields: Partial<DirectoryRecord>, index: number): DirectoryRecord {
  return {
    id: String(index + 1),
    name: "Bruno Lima",
    gender: "M",
    clubId: null,
    state: "SP",
    category: "G",
    rating: 1000,
    active: true,
    updatedAt: "2026-03-02T04:00:00.000Z",
    weeklyChange: 0,
    form: "",
    lastPlayedOn: null,
    ...fields,
  };
}

/** Builds a directory through JSON, as the phone does. Ids default to 1, 2, 3... */
export function createDirectory(
  athletes: Partial<DirectoryRecord>[],
  source: Partial<DirectorySource> = {},
) {
  const payload = encodeDirectory({
    dataVersion: "v1",
    clubs: CLUBS,
    athletes: athletes.map(createRecord),
    absoluteRankings: [],
    ...source,
  });
  return buildDirectory(JSON.parse(JSON.stringify(payload)), () => Promise.resolve());
}

export const NAME_WORDS = [
  "Ana",
  "Anabela",
  "Álvaro",
  "João",
  "Joana",
  "Silva",
  "Silveira",
  "Santos",
  "Sá",
];

/** Records with few distinct values, so that ties, namesakes and promotions are common. */
export const recordsArbitrary: fc.Arbitrary<DirectoryRecord[]> = fc.uniqueArray(
  fc.record({
    id: fc.integer({ min: 1, max: 130 }).map(String),
    name: fc
      .array(fc.constantFrom(...NAME_WORDS), { minLength: 1, maxLength: 3 })
      .map((words) => words.join(" ")),
    gender: fc.constantFrom("M", "F"),
    clubId: fc.constantFrom(null, "santos-sp", "silva-rj"),
    state: fc.constantFrom(null, "SP", "RJ"),
    category: fc.constantFrom("N", "O", "I", "J"),
    rating: fc.integer({ min: 250, max: 254 }),
    active: fc.constantFrom(true, true, true, false),
    updatedAt: fc.constantFrom("2026-03-02T04:00:00.000Z", "2026-03-09T04:00:00.000Z"),
    weeklyChange: fc.option(fc.integer({ min: -3, max: 3 })),
    form: fc.constantFrom("", "W", "LWW"),
    lastPlayedOn: fc.constantFrom(null, "2025-05-10", "2026-02-28"),
  }),
  { selector: (record) => record.id, maxLength: 60, size: "max" },
);

export function createOptionalArbitrary<const Value>(...values: Value[]) {
  return fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });
}

const collator = new Intl.Collator("pt-BR", { sensitivity: "base" });

export function compareRecords(left: DirectoryRecord, right: DirectoryRecord) {
  return (
    right.rating - left.rating ||
    collator.compare(left.name, right.name) ||
    Number(left.id) - Number(right.id)
  );
}
