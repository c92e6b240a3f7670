export function getClubHref(clubId: string): string {
  return `/clubs/${encodeURIComponent(clubId)}`;
}
