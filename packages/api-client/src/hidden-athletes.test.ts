import { expect, test } from "vitest";
import { createMatch } from "../../domain/test/create-match";
import { maskHiddenAthletes } from "./hidden-athletes";

const ana = { id: "1", name: "Ana Souza" };
const bia = { id: "2", name: "Bia Lima" };
const unnamed = { id: null, name: null };

test("a match keeps its score and the opponent", () => {
  const match = createMatch({ id: "7", athleteA: { ...ana, ratingBefore: 900 }, athleteB: bia });
  const expected = createMatch({ id: "7", athleteA: unnamed, athleteB: bia });
  expect(maskHiddenAthletes(match, new Set([ana.id]))).toEqual(expected);
});

test("a podium keeps its positions", () => {
  const podium = [{ position: 1, entrant: ana }];
  expect(maskHiddenAthletes(podium, new Set([ana.id]))).toEqual([
    { position: 1, entrant: unnamed },
  ]);
});

test("a competition with a hidden athlete's id is unchanged", () => {
  const overview = { competition: { id: ana.id, name: "Copa Exemplo" } };
  expect(maskHiddenAthletes(overview, new Set([ana.id]))).toBe(overview);
});
