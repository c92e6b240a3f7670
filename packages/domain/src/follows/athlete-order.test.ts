import { describe, expect, it } from "vitest";
import { createAthleteRow } from "../../test/create-history";
import { sortAthletes, type AthleteOrder } from "./athlete-order";

const athletes = [
  createAthleteRow({ name: "Bruno", rating: 900, weeklyChange: -12 }),
  createAthleteRow({ name: "Érico", rating: 1200, weeklyChange: 90, active: false }),
  createAthleteRow({ name: "Caio", rating: 250, weeklyChange: null }),
  createAthleteRow({ name: "Álvaro", rating: 900, weeklyChange: 0 }),
  createAthleteRow({ name: "Fábio", rating: 700, weeklyChange: 30 }),
];

const listNames = (order: AthleteOrder) => sortAthletes(athletes, order).map(({ name }) => name);

describe("sortAthletes", () => {
  it("orders by rating, with ties by name", () => {
    expect(listNames("rating")).toEqual(["Érico", "Álvaro", "Bruno", "Fábio", "Caio"]);
  });

  it("orders by change, with new and inactive athletes last", () => {
    expect(listNames("change")).toEqual(["Fábio", "Álvaro", "Bruno", "Caio", "Érico"]);
  });

  it("orders by name, ignoring accents", () => {
    expect(listNames("name")).toEqual(["Álvaro", "Bruno", "Caio", "Érico", "Fábio"]);
  });
});
