import { describe, expect, test } from "vitest";
import { setUpImportHarness } from "../test/import-harness";
import { createAthlete, createAthletes, createMatch, createProfile } from "../test/records";

const { importFromFile, importFromSite, runSource, selectRows, selectValues } =
  await setUpImportHarness();

describe("names", () => {
  const selectName = async () => (await selectValues("select name from athletes where id = 1"))[0];

  test("two numbers with one name are two people", async () => {
    await importFromSite([createAthlete(1), createAthlete(2, { name: "Ana Souza" })]);
    expect(await selectValues("select id from athletes order by id")).toEqual([1, 2]);
  });

  test.each(["ANA SOUZA", "ANA C. SOUZA", "ANINHA"])(
    "the profile's name outlasts %s on the list",
    async (name) => {
      const listed = createAthlete(1, { name });
      await importFromSite([listed, createProfile(1, { name: "ANA  CLÁUDIA DE SOUZA " })]);
      await importFromSite([listed]);
      expect(await selectName()).toBe("Ana Cláudia de Souza");
    },
  );

  test("a different name on the list replaces the stored one", async () => {
    await importFromSite([createAthlete(1), createProfile(1, { name: "ANA CLÁUDIA DE SOUZA" })]);
    await importFromSite([createAthlete(1, { name: "ANA PRADO" })]);
    expect(await selectName()).toBe("Ana Prado");
  });

  test("an event supplies the full name of an athlete with no profile", async () => {
    const match = createMatch({ athleteA: { id: 1, name: "ANA CLÁUDIA DE SOUZA" } });
    await importFromSite([...createAthletes(2), match]);
    await importFromSite(createAthletes(2));
    expect(await selectName()).toBe("Ana Cláudia de Souza");
  });

  test.each([
    ["Ana Cláudia", "Ana Cláudia"],
    ["ANA SOUZA", "Ana Cláudia de Souza"],
  ])("a file that says %s leaves %s", async (name, expected) => {
    await importFromFile([createAthlete(1, { name: "Ana Cláudia de Souza" })]);
    await importFromFile([createAthlete(1, { name })]);
    expect(await selectName()).toBe(expected);
  });
});

describe("clubs", () => {
  const club = {
    kind: "club",
    location: "club",
    name: "Pará Clube",
    state: "PA",
    city: "Belém",
  } as const;

  test("spacing, case and accents make no new club, and another state does", async () => {
    const labels = [
      "PARÁ CLUBE - PA",
      "PARÁ CLUBE-PA",
      "para  clube (PA)",
      "PARÁ CLUBE - SP",
      "PARÁ CLUBE",
    ];
    await importFromSite(labels.map((clubLabel, index) => createAthlete(index + 1, { clubLabel })));
    expect(await selectRows("select id, name, state from clubs order by id")).toEqual([
      { id: "paraclube", name: "PARÁ CLUBE", state: null },
      { id: "paraclube-pa", name: "PARÁ CLUBE", state: "PA" },
      { id: "paraclube-sp", name: "PARÁ CLUBE", state: "SP" },
    ]);
  });

  test("a weekly run keeps the city from a file", async () => {
    await importFromFile([club]);
    await importFromSite([createAthlete(1, { clubLabel: "PARA CLUBE - PA" })]);
    expect(await selectValues("select city from clubs")).toEqual(["Belém"]);
  });

  test("a label with no suffix finds the club that a clubs file puts in the athlete's state", async () => {
    await importFromFile([createAthlete(1, { clubLabel: "Pará Clube", state: "PA" }), club]);
    expect(await selectValues("select club_id from athletes")).toEqual(["paraclube-pa"]);
  });
});

describe("state", () => {
  const listed = createAthlete(1, { clubLabel: "CLUBE - PA" });

  test("comes from the club's suffix when there is no profile", async () => {
    await importFromSite([listed]);
    expect(await selectValues("select state from athletes")).toEqual(["PA"]);
  });

  test("comes from the profile, also in weeks when it is not read", async () => {
    await importFromSite([listed, createProfile(1, { state: "SP" })]);
    await importFromSite([listed]);
    expect(await selectValues("select state from athletes")).toEqual(["SP"]);
  });
});

describe("activity", () => {
  const selectInactiveIds = () =>
    selectValues("select id from athletes where not active order by id");

  test("an athlete who leaves the lists is inactive until they return", async () => {
    await importFromSite(createAthletes(20));
    await importFromSite(createAthletes(19));
    expect(await selectInactiveIds()).toEqual([20]);
    await importFromSite(createAthletes(20));
    expect(await selectInactiveIds()).toEqual([]);
  });

  test("an athlete whose list row is rejected stays active", async () => {
    await importFromSite(createAthletes(2));
    await importFromSite([createAthlete(1), createAthlete(2, { rating: NaN })]);
    expect(await selectInactiveIds()).toEqual([]);
  });

  test("an athlete known only from a file stays active", async () => {
    await importFromFile([createAthlete(9)]);
    await importFromSite([createAthlete(1)]);
    expect(await selectInactiveIds()).toEqual([]);
  });

  test("a file with no active column keeps an athlete inactive", async () => {
    await importFromFile([createAthlete(1, { active: false })]);
    await importFromFile([createAthlete(1)]);
    expect(await selectInactiveIds()).toEqual([1]);
  });

  test("over 5 % vanishing fails the run", async () => {
    await importFromSite(createAthletes(20));
    const report = await runSource({
      name: "federation",
      stage: (context) =>
        context.stageUnit({ key: "list", isList: true, records: createAthletes(18) }),
    });
    expect(report.error).toMatch(/^2 of 20 active athletes.*--accept-vanished/);
    expect(await selectInactiveIds()).toEqual([]);
  });

  test("the operator can accept over 5 % vanishing", async () => {
    await importFromSite(createAthletes(20));
    await importFromSite(createAthletes(18), { acceptVanished: true });
    expect(await selectInactiveIds()).toEqual([19, 20]);
  });
});

test("a Ranking Absoluto list that was read replaces its entries and no others", async () => {
  const createList = (division: "A" | "B", athleteId: number) => {
    const list = { location: "ranking", gender: "F", division } as const;
    return [
      { ...list, kind: "absolute-list" },
      { ...list, kind: "absolute-entry", athleteId, position: 1, points: 90 },
    ] as const;
  };
  await importFromSite([...createAthletes(3), ...createList("A", 1), ...createList("B", 2)]);
  await importFromSite([...createAthletes(3), ...createList("A", 3)]);
  expect(await selectValues("select athlete_id from absolute_rankings order by division")).toEqual([
    3, 2,
  ]);
});
