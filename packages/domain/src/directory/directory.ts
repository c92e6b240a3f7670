import type { AbsoluteRankingEntry } from "../athletes/absolute-ranking";
import type { AthleteRow } from "../athletes/athlete";
import type { Gender } from "../athletes/categories";
import type { Club } from "../athletes/club";
import { decodeAbsoluteRanking, decodeAthlete, type DirectoryPayload } from "./directory-payload";
import { createRankCounter } from "./rank-counter";
import { WordIndex } from "./word-index";

/** Every visible athlete, indexed for lists and search. Immutable once built. */
export interface Directory {
  dataVersion: string;
  /** Ordered by rating, name and id. */
  athletes: readonly AthleteRow[];
  athletesById: ReadonlyMap<string, AthleteRow>;
  /** The active athletes of each gender, in the order of `athletes`. */
  activeAthletes: Record<Gender, readonly AthleteRow[]>;
  clubsById: ReadonlyMap<string, Club>;
  /** Ordered by position. */
  absoluteRankings: readonly AbsoluteRankingEntry[];
  /** Text `n` of both indexes belongs to `athletes[n]`. */
  nameIndex: WordIndex;
  clubNameIndex: WordIndex;
}

const BATCH_SIZE = 1500;

/** Builds the directory in batches and awaits `yieldToEventLoop` before each one. */
export async function buildDirectory(
  payload: DirectoryPayload,
  yieldToEventLoop: () => Promise<void>,
): Promise<Directory> {
  const athletes: AthleteRow[] = [];
  const athletesById = new Map<string, AthleteRow>();
  const activeAthletes: Record<Gender, AthleteRow[]> = { M: [], F: [] };
  const rankCounters = { M: createRankCounter(), F: createRankCounter() };
  const nameIndex = new WordIndex();
  const clubNameIndex = new WordIndex();

  for (const tuple of payload.athletes) {
    if (athletes.length % BATCH_SIZE === 0) await yieldToEventLoop();
    const athlete = decodeAthlete(tuple, payload);
    athletes.push(athlete);
    athletesById.set(athlete.id, athlete);
    nameIndex.addText(athlete.name);
    clubNameIndex.addText(athlete.club?.name ?? "");
    if (athlete.active) {
      athlete.nationalRank = rankCounters[athlete.gender](athlete.rating);
      activeAthletes[athlete.gender].push(athlete);
    }
  }

  return {
    dataVersion: payload.dataVersion,
    athletes,
    athletesById,
    activeAthletes,
    clubsById: new Map(payload.clubs.map((club) => [club.id, club])),
    absoluteRankings: payload.absoluteRankings.map(decodeAbsoluteRanking),
    nameIndex,
    clubNameIndex,
  };
}

/** Returns the rows of `athleteIds` in the same order, without the unknown ids. */
export function findAthletes(directory: Directory, athleteIds: readonly string[]): AthleteRow[] {
  return athleteIds.flatMap((athleteId) => directory.athletesById.get(athleteId) ?? []);
}
