import { expect, test } from "vitest";
import { parseSettings } from "./settings";

const DATABASE_URL = "postgres://reader:secret@localhost/set_a_set";

test("unset and empty variables take their defaults", () => {
  expect(parseSettings({ DATABASE_URL, RATE_LIMIT_PER_MINUTE: "" })).toEqual({
    DATABASE_URL,
    PORT: 3000,
    RATE_LIMIT_PER_MINUTE: 6000,
    TRUSTED_PROXIES: [],
    QUERY_TIMEOUT_MS: 5000,
    LOG_LEVEL: "info",
  });
});

test("TRUSTED_PROXIES is a comma-separated list", () => {
  const settings = parseSettings({ DATABASE_URL, TRUSTED_PROXIES: "loopback, 10.0.0.0/8,::1" });
  expect(settings.TRUSTED_PROXIES).toEqual(["loopback", "10.0.0.0/8", "::1"]);
});

test.each([
  ["DATABASE_URL", ""],
  ["DATABASE_URL", "localhost"],
  ["PORT", "65536"],
  ["RATE_LIMIT_PER_MINUTE", "-1"],
  ["RATE_LIMIT_PER_MINUTE", "6.000"],
  ["TRUSTED_PROXIES", "true"],
  ["LOG_LEVEL", "loud"],
])("the error names %s when it is %j", (name, value) => {
  expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});
