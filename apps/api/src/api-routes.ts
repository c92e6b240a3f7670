import { createRouter } from "./http/router";
import { athleteRoutes } from "./routes/athletes";
import { clubRoutes } from "./routes/clubs";
import { competitionRoutes } from "./routes/competitions";
import { directoryRoutes } from "./routes/directory";
import { divisionRoutes } from "./routes/divisions";
import { headToHeadRoutes } from "./routes/head-to-head";
import { healthRoutes } from "./routes/health";
import { rankingRoutes } from "./routes/ranking";
import { rankingViewRoutes } from "./routes/ranking-views";
import { searchRoutes } from "./routes/search";
import { syncRoutes } from "./routes/sync";

export const apiRoutes = createRouter()
  .route("/athletes", athleteRoutes)
  .route("/clubs", clubRoutes)
  .route("/competitions", competitionRoutes)
  .route("/directory", directoryRoutes)
  .route("/divisions", divisionRoutes)
  .route("/head-to-head", headToHeadRoutes)
  .route("/health", healthRoutes)
  .route("/ranking", rankingRoutes)
  .route("/ranking", rankingViewRoutes)
  .route("/search", searchRoutes)
  .route("/sync", syncRoutes);

export type ApiRoutes = typeof apiRoutes;
