import { expect, test } from "vitest";
import { createMatch } from "../../test/create-match";
import { listStages } from "./stages";

const createMatches = (...phases: (string | null)[]) =>
  phases.map((phase, index) => createMatch({ id: String(index), phase }));

test("stages run from the final down to the groups, with unknown phases last", () => {
  const matches = createMatches(null, "Grupo 10", "Semi Final", "Grupo 02", "Final", "3º Lugar");
  expect(listStages(matches).map((stage) => stage.phaseName)).toEqual([
    "Final",
    "3º Lugar",
    "Semi Final",
    "Grupo 02",
    "Grupo 10",
    null,
  ]);
});

test("two spellings of a phase are one stage", () => {
  expect(listStages(createMatches("Semi Final", "SEMIFINAL"))).toHaveLength(1);
});

test("a stage lists its matches in order of play", () => {
  const [stage] = listStages(createMatches("Grupo 01", "Grupo 01", "Grupo 01"));
  expect(stage?.matches.map((match) => match.id)).toEqual(["2", "1", "0"]);
});
