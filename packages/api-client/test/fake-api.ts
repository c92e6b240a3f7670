import {
  buildDirectory,
  encodeDirectory,
  findAthletes,
  listStandings,
  searchAthletes,
  type DirectoryRecord,
} from "@set-a-set/domain";
import { Hono } from "hono";
import { createMatch } from "../../domain/test/create-match";
import { sleep } from "../src/sleep";

const FAULT_RESPONSES = {
  timeout: () => new Promise<Response>(() => undefined),
  "network failure": () => Promise.reject(new TypeError("Network request failed")),
  "status 500": () => Response.json({ error: { code: "internal", message: "" } }, { status: 500 }),
  "status 429": () => Response.json({ error: { code: "limit", message: "" } }, { status: 429 }),
  "portal page": () => new Response("<html>Sign in</html>"),
  "portal JSON": () => Response.json({ login: "required" }),
  "portal 404": () => new Response("<html>Not found</html>", { status: 404 }),
  "portal JSON 404": () => Response.json({ error: "not found" }, { status: 404 }),
};

export type Fault = keyof typeof FAULT_RESPONSES;
export const FAULTS = Object.keys(FAULT_RESPONSES) as Fault[];

function createRecord(federationNumber: number): DirectoryRecord {
  return {
    id: String(federationNumber),
    name: `João Silva ${federationNumber}`,
    gender: "M",
    clubId: null,
    state: "SP",
    category: "O",
    rating: 2000 - federationNumber,
    active: true,
    updatedAt: "2025-03-10T04:00:00.000Z",
    weeklyChange: 0,
    form: "",
    lastPlayedOn: null,
  };
}

/** The API's reads over 120 athletes, whose ids "1" to "120" are also their ranks. 1 has played 2. */
export class FakeApi {
  athletes = Array.from({ length: 120 }, (_, index) => createRecord(index + 1));
  importCount = 1;
  requestedPaths: string[] = [];
  latencyMs = 0;
  private fault: { kind: Fault; path: string } | undefined;

  /** Fails the requests whose path contains `path`. Without arguments, ends the fault. */
  setFault(kind?: Fault, path = "") {
    this.fault = kind && { kind, path };
  }

  publishAthletes(athletes: DirectoryRecord[]) {
    this.athletes = athletes;
    this.importCount += 1;
  }

  renameAthlete(athleteId: string, name: string) {
    this.publishAthletes(
      this.athletes.map((row) => (row.id === athleteId ? { ...row, name } : row)),
    );
  }

  hideAthlete(athleteId: string) {
    this.publishAthletes(this.athletes.filter((row) => row.id !== athleteId));
  }

  countRequests(path: string) {
    return this.requestedPaths.filter((requestedPath) => requestedPath.includes(path)).length;
  }

  fetch: typeof fetch = async (input) => {
    const request = new Request(input);
    const { pathname } = new URL(request.url);
    this.requestedPaths.push(pathname);
    if (this.latencyMs > 0) await sleep(this.latencyMs);
    if (this.fault && pathname.includes(this.fault.path)) return FAULT_RESPONSES[this.fault.kind]();
    return (await this.createApp()).fetch(request);
  };

  private async createApp() {
    const dataVersion = `version-${this.importCount}`;
    const dataUpdatedAt = new Date(Date.UTC(2025, 2, this.importCount)).toISOString();
    const { athletes } = this;
    const payload = encodeDirectory({ dataVersion, athletes, clubs: [], absoluteRankings: [] });
    const directory = await buildDirectory(payload, async () => undefined);
    const run = { id: "1", status: "ok", rowsChanged: 1, error: null, finishedAt: dataUpdatedAt };

    return new Hono()
      .basePath("/api")
      .get("/sync/latest", ({ json }) =>
        json({ ...run, startedAt: dataUpdatedAt, dataUpdatedAt, dataVersion }),
      )
      .get("/directory", ({ json }) => json(payload))
      .get("/ranking", ({ json, req }) =>
        json(listStandings(directory, { gender: "M", offset: Number(req.query("offset")) })),
      )
      .get("/search", ({ json, req }) => json(searchAthletes(directory, { q: req.query("q") })))
      .get("/athletes", ({ json, req }) =>
        json({ athletes: findAthletes(directory, req.query("ids")!.split(",")) }),
      )
      .get("/athletes/:id/history", ({ json, req }) => {
        const athlete = directory.athletesById.get(req.param("id"));
        const athleteA = directory.athletesById.get("1") ?? { id: null, name: null };
        const matches = athlete?.id === "2" ? [createMatch({ athleteA, athleteB: athlete })] : [];
        return athlete
          ? json({ athlete, absoluteRankings: [], matches, snapshots: [] })
          : json({ error: { code: "not_found", message: "Unknown athlete" } }, 404);
      });
  }
}
