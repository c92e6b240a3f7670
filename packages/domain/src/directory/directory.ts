import type { AbsoluteRankingEntry } from "../athletes/absolute-ranking";
import type { AthleteRow } from "../athletes/athlete";
import type { Gender } from "../athletes/categories";
import { ClubIndex } from "../clubs/club-index";
import { groupBy } from "../collections/group-by";
import { decodeAbsoluteRanking, decodeAthlete, type DirectoryPayload } from "./directory-payload";
import { createRankCounter } from "./rank-counter";
import { RankedLists } from "./ranked-lists";
import { SearchIndex } from "./search-index";

/** Every visible athlete, indexed for lists and search. Its data never changes once built. */
export interface Directory {
  dataVersion: string;
  /** Ordered by rating, name and id. */
  athletes: readonly AthleteRow[];
  athletesById: ReadonlyMap<string, AthleteRow>;
  /** Ordered by position. */
  absoluteRankings: readonly AbsoluteRankingEntry[];
  absoluteRankingsByAthleteId: ReadonlyMap<string, AbsoluteRankingEntry[]>;
  rankedLists: RankedLists;
  /** Its athlete indexes are indexes into `athletes`. */
  searchIndex: SearchIndex;
  clubIndex: ClubIndex;
}

const BATCH_SIZE = 1500;

/** Builds the directory in batches and awaits `yieldToEventLoop` before each one. */
export async function buildDirectory(
  payload: DirectoryPayload,
  yieldToEventLoop: () => Promise<void>,
): Promise<Directory> {
  const clubsById = new Map(payload.clubs.map((club) => [club.id, club]));
  const athletes: AthleteRow[] = [];
  const athletesById = new Map<string, AthleteRow>();
  const activeAthletes: Record<Gender, AthleteRow[]> = { M: [], F: [] };
  const rankCounters = { M: createRankCounter(), F: createRankCounter() };
  const searchIndex = new SearchIndex();
  const clubIndex = new ClubIndex();

  for (let index = 0; index < payload.athletes.id.length; index += 1) {
    if (index % BATCH_SIZE === 0) await yieldToEventLoop();
    const athlete = decodeAthlete(payload.athletes, index, clubsById);
    athletes.push(athlete);
    athletesById.set(athlete.id, athlete);
    searchIndex.addAthlete(athlete);
    clubIndex.addAthlete(athlete);
    if (athlete.active) {
      athlete.nationalRank = rankCounters[athlete.gender](athlete.rating);
      activeAthletes[athlete.gender].push(athlete);
    }
  }

  await yieldToEventLoop();
  const absoluteRankings = payload.absoluteRankings.athleteId.map((_, index) =>
    decodeAbsoluteRanking(payload.absoluteRankings, index),
  );

  return {
    dataVersion: payload.dataVersion,
    athletes,
    athletesById,
    absoluteRankings,
    absoluteRankingsByAthleteId: groupBy(absoluteRankings, (entry) => entry.athleteId),
    rankedLists: new RankedLists(activeAthletes),
    searchIndex,
    clubIndex,
  };
}

/** Returns the rows of `athleteIds` in the same order, without the unknown ids. */
export function findAthletes(directory: Directory, athleteIds: readonly string[]): AthleteRow[] {
  return athleteIds.flatMap((athleteId) => directory.athletesById.get(athleteId) ?? []);
}
