import { z } from "zod";
import { DEFAULT_QUERY_TIMEOUT_MS } from "./data/connect-database";
import { DEFAULT_RATE_LIMIT_PER_MINUTE } from "./middleware/rate-limit";
import { createIntegerSchema } from "./schemas/parameters";

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "linklocal", "uniquelocal"])],
  { error: "expected an IP address, a CIDR subnet, loopback, linklocal or uniquelocal" },
);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string({ error: "required, such as postgres://user:password@localhost:5432/set_a_set" })
    .regex(/^postgres(ql)?:\/\//, { error: "expected an address that starts with postgres://" }),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  LISTEN_ADDRESS: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(0).default(DEFAULT_RATE_LIMIT_PER_MINUTE),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxySchema))
    .default([]),
  QUERY_TIMEOUT_MS: createIntegerSchema(100, 600_000).default(DEFAULT_QUERY_TIMEOUT_MS),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export type Settings = z.output<typeof settingsSchema>;

/** Parses `environment`, in which an empty variable counts as unset. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = settingsSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join("; "),
  );
}
