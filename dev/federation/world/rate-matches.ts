import {
  addCalendarDays,
  calculateRatingPoints,
  getCategoryForRating,
  getSeason,
  type CalendarDay,
} from "@set-a-set/domain";
import { getResult, type SimulatedMatch, type SimulatedSide } from "./play-category";
import type { Player } from "./population";

function applyPoints(side: SimulatedSide, points: number): void {
  const { athlete } = side.entrant.player;
  const ratingAfter = Math.max(0, athlete.rating + points);
  side.ratingBefore = athlete.rating;
  side.ratingChange = ratingAfter - athlete.rating;
  athlete.rating = ratingAfter;
}

/** Applies the points of `match` to both athletes, and records them on its sides. */
export function rateMatch(match: SimulatedMatch, weight: number): void {
  const result = getResult(match);
  if (!result || match.walkover) return;
  const points = calculateRatingPoints({
    winnerRating: result.winner.entrant.player.athlete.rating,
    loserRating: result.loser.entrant.player.athlete.rating,
    weight,
  });
  applyPoints(result.winner, points.winner);
  applyPoints(result.loser, points.loser);
}

/** Promotes at once, demotes in a season's first week, and records what changed in `weekStart`. */
export function updateRatingLists(players: readonly Player[], weekStart: CalendarDay): void {
  const isNewSeason = getSeason(addCalendarDays(weekStart, -7)) < getSeason(weekStart);
  for (const { athlete } of players) {
    const band = getCategoryForRating(athlete.gender, athlete.rating);
    if (isNewSeason || band < athlete.category) athlete.category = band;
    const { rating, category, ratings } = athlete;
    const previous = ratings.at(-1);
    if (previous?.rating !== rating || previous.category !== category) {
      ratings.push({ weekStart, rating, category });
    }
  }
}
