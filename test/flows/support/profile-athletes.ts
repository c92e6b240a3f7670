/** The athletes of `data/profile-*.csv`. */
export const PROFILE_ATHLETES = {
  /** Has five snapshots four weeks apart in 2025, one in 2024, and matches but none in 2023. */
  threeSeasons: { id: "901001", name: "Gaspar Trindade Lobato" },
  /** Has the same rating throughout 2025. */
  flatRating: { id: "901002", name: "Leopoldo Sarmento" },
  /** Has no club. */
  inactive: { id: "901003", name: "Venceslau Ipiranga" },
  /** Lost 57 points five weeks ago. */
  recentDrop: { id: "901004", name: "Belmiro Taquaral" },
};
