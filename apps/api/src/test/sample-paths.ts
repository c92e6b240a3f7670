import { CARLOS, JOAO } from "./sample-data";

/** One request that succeeds on the sample data for each read with an ETag. */
export const SAMPLE_PATHS = [
  `/athletes?ids=${JOAO},${CARLOS}`,
  `/athletes/${JOAO}`,
  `/athletes/${JOAO}/ratings`,
  `/athletes/${JOAO}/matches`,
  `/athletes/${JOAO}/history`,
  "/directory",
  "/divisions?gender=M&category=F",
  `/head-to-head?a=${JOAO}&b=${CARLOS}`,
  "/ranking?gender=M",
  "/search?gender=M",
  "/sync/latest",
];
