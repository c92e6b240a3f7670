/** The athletes of `data/shared-*.csv`. */
export const NAMED_ATHLETES = {
  /** 9 wins and 3 losses, one of them a walkover: 81.8 %. Has six weekly snapshots. */
  twelveMatches: { id: "900001", name: "Iolanda Quaresma do Vale" },
  /** Has met `twelveMatches` seven times, and won twice. */
  frequentOpponent: { id: "900002", name: "Zuleica Tupinambá" },
  /** Has lost four matches to `twelveMatches`, and won the walkover. */
  walkoverWinner: { id: "900003", name: "Odete Jatobá Uchôa" },
  /** Has no matches, so has met nobody. */
  noMatches: { id: "900004", name: "Berenice Itaparica" },
};
