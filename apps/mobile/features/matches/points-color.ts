export function getPointsColor(points: number): "$win" | "$loss" | "$muted" {
  if (points === 0) return "$muted";
  return points > 0 ? "$win" : "$loss";
}
