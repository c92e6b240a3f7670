import type { AthleteRow } from "../athletes/athlete";
import type { Club } from "../athletes/club";
import { Bitset } from "./bitset";
import { WordIndex } from "./word-index";

export const NO_MATCH = 0;
const CLUB_SCORE = 1;
// Exceeds any sum of whole-word bonuses, since a query has at most 50 terms.
const NAME_SCORE = 128;
const WHOLE_WORD_BONUS = 1;

const FEDERATION_NUMBER = /^0*[1-9]\d{0,9}$/;

export interface TermMatches {
  athleteIndexes: Bitset;
  /** For each athlete index, NO_MATCH or a score that is higher for a better match. */
  scores: Uint8Array;
  maxScore: number;
  /** An upper bound: an athlete counts once for each matching word. */
  matchCount: number;
}

function addMatches(matches: TermMatches, athleteIndexes: readonly number[], score: number): void {
  const { scores } = matches;
  for (const index of athleteIndexes) {
    matches.athleteIndexes.addValue(index);
    if ((scores[index] ?? NO_MATCH) < score) scores[index] = score;
  }
  matches.maxScore = Math.max(matches.maxScore, score);
  matches.matchCount += athleteIndexes.length;
}

/** Finds athletes by the words of their name and club, and by federation number. */
export class SearchIndex {
  private readonly federationNumbers: number[] = [];
  private readonly names = new WordIndex<number>();
  /** Each value is the roster of one club, so that a club's name is indexed once. */
  private readonly clubNames = new WordIndex<number[]>();
  private readonly rostersByClub = new Map<Club, number[]>();
  /** One for each term of the longest query so far. */
  private readonly scoreArrays: Uint8Array[] = [];

  /** Appends `athlete`, whose index is the number of athletes added before. */
  addAthlete({ federationId, name, club }: AthleteRow): void {
    const index = this.federationNumbers.length;
    this.federationNumbers.push(Number(federationId));
    this.names.addText(name, index);
    if (club) (this.rostersByClub.get(club) ?? this.addClub(club)).push(index);
  }

  /** The result is valid until the next call, which reuses its `scores`: one byte for each athlete. */
  matchTerms(terms: readonly string[]): TermMatches[] {
    return terms.map((term, index) => {
      const scores = (this.scoreArrays[index] ??= new Uint8Array(this.federationNumbers.length));
      return this.matchTerm(term, scores.fill(NO_MATCH));
    });
  }

  private matchTerm(term: string, scores: Uint8Array): TermMatches {
    const matches: TermMatches = {
      athleteIndexes: new Bitset(scores.length),
      scores,
      maxScore: NO_MATCH,
      matchCount: 0,
    };
    const getBonus = (token: string): number => (token === term ? WHOLE_WORD_BONUS : 0);
    if (FEDERATION_NUMBER.test(term)) this.matchNumbers(matches, Number(term));
    for (const { token, values } of this.names.findPostings(term)) {
      addMatches(matches, values, NAME_SCORE + getBonus(token));
    }
    for (const { token, values: rosters } of this.clubNames.findPostings(term)) {
      for (const roster of rosters) addMatches(matches, roster, CLUB_SCORE + getBonus(token));
    }
    return matches;
  }

  /** A federation number counts as a word of the athlete's name. */
  private matchNumbers(matches: TermMatches, prefix: number): void {
    this.federationNumbers.forEach((federationNumber, index) => {
      let leadingDigits = federationNumber;
      while (leadingDigits > prefix) leadingDigits = Math.trunc(leadingDigits / 10);
      if (leadingDigits !== prefix) return;
      const bonus = federationNumber === prefix ? WHOLE_WORD_BONUS : 0;
      addMatches(matches, [index], NAME_SCORE + bonus);
    });
  }

  private addClub(club: Club): number[] {
    const roster: number[] = [];
    this.rostersByClub.set(club, roster);
    this.clubNames.addText(club.name, roster);
    return roster;
  }
}
