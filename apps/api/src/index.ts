// The app type-checks through this file. The running server is exported as `@set-a-set/api/server`.
export type { ApiRoutes } from "./api-routes";
