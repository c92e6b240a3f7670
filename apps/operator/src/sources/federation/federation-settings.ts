import { z } from "zod";
import { DEFAULT_TIMEOUT_MS, type SiteConnection } from "./site/site-connection";

const DEFAULT_PACE_MS = 1000;

const millisecondsSchema = z
  .string()
  .regex(/^\d{1,7}$/, "must be a whole number of milliseconds")
  .transform(Number);

const settingsSchema = z.object({
  // No default, so that nothing reaches the real site by accident.
  FEDERATION_URL: z.url({
    protocol: /^https?$/,
    error: "must be set to the site's http(s) origin",
  }),
  FEDERATION_PACE_MS: millisecondsSchema.default(DEFAULT_PACE_MS),
  FEDERATION_TIMEOUT_MS: millisecondsSchema
    .pipe(z.number().positive("must be above 0"))
    .default(DEFAULT_TIMEOUT_MS),
});

export function parseFederationSettings(
  env: Record<string, string | undefined>,
): Pick<SiteConnection, "origin" | "paceMs" | "timeoutMs"> {
  const { data, error } = settingsSchema.safeParse(env);
  if (error)
    throw new Error(
      error.issues.map((issue) => `${issue.path.join(".")} ${issue.message}.`).join(" "),
    );
  return {
    origin: new URL(data.FEDERATION_URL).origin,
    paceMs: data.FEDERATION_PACE_MS,
    timeoutMs: data.FEDERATION_TIMEOUT_MS,
  };
}
