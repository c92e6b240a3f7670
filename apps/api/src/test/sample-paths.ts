import { CARLOS, JOAO } from "./sample-data";

/** One request that succeeds on the sample data for each read with an ETag. */
export const SAMPLE_PATHS = [
  `/athletes?ids=${JOAO},${CARLOS}`,
  `/athletes/${JOAO}`,
  `/athletes/${JOAO}/ratings`,
  `/athletes/${JOAO}/matches`,
  `/athletes/${JOAO}/history`,
  "/clubs?q=nipo",
  "/clubs/nipo-sp",
  "/clubs/nipo-sp/matches",
  "/competitions",
  "/competitions/5246",
  "/competitions/5246/matches?category=ABSOLUTO+E",
  "/directory",
  "/divisions?gender=M&category=F",
  `/head-to-head?a=${JOAO}&b=${CARLOS}`,
  "/ranking?gender=M",
  "/ranking/absolute?gender=M&division=E",
  "/ranking/clubs?gender=M",
  `/ranking/location?gender=M&athleteId=${JOAO}`,
  "/ranking/risers?gender=M",
  "/search?gender=M",
  "/sync/latest",
];
