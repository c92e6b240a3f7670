export function getHeadToHeadHref(athleteId: string, opponentId: string): string {
  return `/athletes/${athleteId}/head-to-head?opponent=${opponentId}`;
}
