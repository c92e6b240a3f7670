import { getCategoryForRating, getSeason, type CalendarDay, type Gender } from "@set-a-set/domain";
import { generateClubLabel, generateClubs, type GeneratedClub } from "../generators/clubs";
import { generateLongName, generateName, generateSimilarName } from "../generators/names";
import type { Random } from "../generators/random";
import { getRatingAtFraction, STARTING_RATING } from "../generators/ratings";
import type { WorldAthlete } from "./types";

/** An athlete, with the unpublished traits that drive the simulation. */
export interface Player {
  athlete: WorldAthlete;
  /** The true level in rating points. It decides matches, and the rating follows it. */
  strength: number;
  weeklyStrengthGain: number;
  /** Negative: the number of weeks from birth to the first week. */
  birthWeekIndex: number;
  /** The relative probability of entering an event; 0 once the athlete has stopped playing. */
  activity: number;
}

/** An athlete of the first week. */
export type Founder = Pick<
  WorldAthlete,
  "id" | "name" | "gender" | "state" | "clubLabel" | "rating"
>;

/** The fields that are absent are generated. */
type AthleteFields = Pick<Founder, "gender" | "rating"> & Partial<Founder>;

const MIN_GENERATED_ID = 1000;
const ATHLETES_PER_CLUB = 22;
const MIN_CLUB_COUNT = 27;
const FOUNDER_SHARE = 0.9;
const WEEKLY_ARRIVAL_RATE = 0.001;
const WEEKLY_DEPARTURE_RATE = 0.0003;
/** Keeps arrivals and departures frequent in a small world. */
const MIN_WEEKLY_COUNT = 0.2;
const WEEKLY_STOP_PROBABILITY = 0.007;
const ELITE_RATING = 1400;
/** Favours the last clubs, which are mostly in the large states. */
const ELITE_CLUB_SKEW = 0.4;

/** Spreads `weeklyCount` evenly over the weeks, and returns the whole number due in `weekIndex`. */
function countDue(weeklyCount: number, weekIndex: number): number {
  const rate = Math.max(MIN_WEEKLY_COUNT, weeklyCount);
  return Math.floor((weekIndex + 1) * rate) - Math.floor(weekIndex * rate);
}

/** The elite gains points every season, so it starts below the national spread. */
function getFounderRating(gender: Gender, fraction: number): number {
  const rating = getRatingAtFraction(gender, fraction);
  return rating - Math.round(Math.max(0, rating - ELITE_RATING) * 0.4);
}

/** The clubs and athletes of the federation, as they change from week to week. */
export class Population {
  readonly clubs: GeneratedClub[];
  readonly players: Player[] = [];
  readonly #random: Random;
  readonly #size: number;
  readonly #minGeneratedId: number;

  constructor(random: Random, size: number, firstWeek: CalendarDay, founders: readonly Founder[]) {
    this.#random = random;
    this.#size = size;
    this.#minGeneratedId = founders.reduce(
      (minId, { id }) => Math.max(minId, id + 1),
      MIN_GENERATED_ID,
    );
    const clubCount = Math.max(MIN_CLUB_COUNT, Math.round(size / ATHLETES_PER_CLUB));
    this.clubs = generateClubs(random, clubCount);
    for (const founder of founders) this.#addPlayer(founder, 0, firstWeek);
    const founderCount = Math.round(size * FOUNDER_SHARE);
    for (let index = founders.length; index < founderCount; index++) {
      const gender = index % 5 === 1 ? "F" : "M";
      const fraction = (index + random.nextFraction()) / founderCount;
      this.#addPlayer({ gender, rating: getFounderRating(gender, fraction) }, 0, firstWeek);
    }
  }

  /** Applies one Monday's arrivals, departures and changes of strength. */
  advanceWeek(weekIndex: number, weekStart: CalendarDay): void {
    const random = this.#random;
    for (const player of this.players) {
      player.strength += player.weeklyStrengthGain;
      const canStop = player.athlete.rating < ELITE_RATING;
      if (canStop && random.nextBoolean(WEEKLY_STOP_PROBABILITY)) player.activity = 0;
    }

    const departureCount = countDue(this.#size * WEEKLY_DEPARTURE_RATE, weekIndex);
    const candidates = this.players.filter(
      ({ athlete }) => athlete.listed && athlete.rating < ELITE_RATING,
    );
    for (const player of random.pickWeighted(candidates, departureCount, () => 1)) {
      player.activity = 0;
      player.athlete.listed = false;
      player.athlete.departedOn = weekStart;
    }

    const arrivalCount = countDue(this.#size * WEEKLY_ARRIVAL_RATE, weekIndex);
    for (let index = 0; index < arrivalCount; index++) {
      const gender = random.nextBoolean(0.2) ? "F" : "M";
      this.#addPlayer({ gender, rating: STARTING_RATING }, weekIndex, weekStart);
    }
  }

  // Oddities go by index, not by chance, so that a small world has each of them too.
  #addPlayer(fields: AthleteFields, weekIndex: number, weekStart: CalendarDay): void {
    const { gender, rating } = fields;
    const random = this.#random;
    const index = this.players.length;
    const club = random.pickItem(this.clubs, rating < ELITE_RATING ? 1 : ELITE_CLUB_SKEW);
    const listed = index % 90 !== 14;
    const category = getCategoryForRating(gender, rating);
    const age = rating < ELITE_RATING ? random.nextInteger(9, 52) : random.nextInteger(16, 36);
    const athlete: WorldAthlete = {
      // The multiplier is coprime to the modulus, so ids are distinct and unrelated to rating.
      id: this.#minGeneratedId + (((index + 1) * 48_271) % 98_999),
      name: this.#generateName(index, gender),
      state: club.state,
      clubLabel: index % 60 === 25 ? "" : generateClubLabel(random, club),
      birthYear: getSeason(weekStart) - age,
      category,
      listed,
      listedFrom: listed ? weekStart : null,
      departedOn: null,
      ratings: [{ weekStart, rating, category }],
      ...fields,
    };
    const neverPlays = index % 50 === 33;
    this.players.push({
      athlete,
      strength: rating + random.nextInteger(-150, 200),
      weeklyStrengthGain: age < 20 ? random.nextInteger(0, 5) : random.nextInteger(-1, 1),
      birthWeekIndex: weekIndex - age * 52,
      activity: neverPlays ? 0 : (0.3 + 3 * random.nextFraction() ** 4) * Math.sqrt(rating),
    });
  }

  #generateName(index: number, gender: Gender): string {
    if (index % 70 === 8) return generateLongName(this.#random, gender);
    // Founders are created by descending rating, so these namesakes enter the same categories.
    const previous = this.players.findLast(({ athlete }) => athlete.gender === gender)?.athlete;
    if (previous && index % 100 === 49) return generateSimilarName(this.#random, previous.name);
    if (previous && index % 200 === 58) return previous.name;
    return generateName(this.#random, gender);
  }
}
