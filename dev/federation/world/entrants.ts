import { generateName, shortenName } from "../generators/names";
import type { Random } from "../generators/random";
import { isNationalLevel, type ScheduledEvent } from "./calendar";
import type { CategoryRule } from "./category-rules";
import { MAX_ENTRANT_COUNT, MIN_GROUP_SIZE } from "./draw";
import type { Player } from "./population";
import type { WorldEntry } from "./types";

export interface Entrant {
  player: Player;
  entry: WorldEntry;
  cardName: string;
}

const HOME_STATE_FACTOR = 25;
/** Spreads matches over the athletes, so that few profiles are empty. */
const DEBUT_FACTOR = 12;
const BELOW_DIVISION_FACTOR = 0.0005;

function getEntryWeight(
  { athlete, activity, birthWeekIndex }: Player,
  rule: CategoryRule,
  event: ScheduledEvent,
): number {
  const age = Math.floor((event.weekIndex - birthWeekIndex) / 52);
  if (athlete.rating >= rule.maxRating || age < rule.minAge || age > rule.maxAge) return 0;
  const isLocal = athlete.state === event.state && !isNationalLevel(event.level);
  const stateFactor = isLocal ? HOME_STATE_FACTOR : 1;
  const divisionFactor = athlete.rating < rule.minRating ? BELOW_DIVISION_FACTOR : 1;
  const debutFactor = athlete.ratings.length === 1 ? DEBUT_FACTOR : 1;
  return activity * stateFactor * divisionFactor * debutFactor;
}

function createEntrant(player: Player, name: string, cardName: string): Entrant {
  const { id, clubLabel, rating } = player.athlete;
  return { player, cardName, entry: { athleteId: id, name, clubLabel, rating } };
}

function createSinglesEntrant(player: Player): Entrant {
  return createEntrant(player, player.athlete.name, shortenName(player.athlete.name, "  "));
}

function createDoublesEntrant(random: Random, player: Player): Entrant {
  const names = [player.athlete.name, generateName(random, "M")];
  const separator = random.pickItem([" - ", " # "]);
  const shortNames = names.map((name) => shortenName(name));
  return createEntrant(player, names.join(separator), shortNames.join(separator));
}

/** Returns the entrants of one category by descending rating, or none when too few are eligible. */
export function pickEntrants(
  random: Random,
  players: readonly Player[],
  rule: CategoryRule,
  event: ScheduledEvent,
): Entrant[] {
  const candidates = players.filter(
    ({ athlete, activity }) => activity > 0 && athlete.gender === rule.gender,
  );
  const capacity = isNationalLevel(event.level)
    ? random.nextInteger(12, MAX_ENTRANT_COUNT)
    : random.nextInteger(MIN_GROUP_SIZE, 15);
  const entrantCount = Math.min(capacity, MIN_GROUP_SIZE + Math.ceil(candidates.length / 10));
  const selected = random.pickWeighted(candidates, entrantCount, (player) =>
    getEntryWeight(player, rule, event),
  );
  if (selected.length < MIN_GROUP_SIZE) return [];
  return selected
    .sort((left, right) => right.athlete.rating - left.athlete.rating)
    .map((player) =>
      event.doubles ? createDoublesEntrant(random, player) : createSinglesEntrant(player),
    );
}
