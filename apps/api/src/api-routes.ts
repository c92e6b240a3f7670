import { createRouter } from "./http/router";
import { athleteRoutes } from "./routes/athletes";
import { directoryRoutes } from "./routes/directory";
import { divisionRoutes } from "./routes/divisions";
import { headToHeadRoutes } from "./routes/head-to-head";
import { healthRoutes } from "./routes/health";
import { rankingRoutes } from "./routes/ranking";
import { searchRoutes } from "./routes/search";
import { syncRoutes } from "./routes/sync";

export const apiRoutes = createRouter()
  .route("/athletes", athleteRoutes)
  .route("/directory", directoryRoutes)
  .route("/divisions", divisionRoutes)
  .route("/head-to-head", headToHeadRoutes)
  .route("/health", healthRoutes)
  .route("/ranking", rankingRoutes)
  .route("/search", searchRoutes)
  .route("/sync", syncRoutes);

export type ApiRoutes = typeof apiRoutes;
