import { afterEach, expect, test, vi } from "vitest";
import { getApiUrl } from "./api-url";

afterEach(() => vi.unstubAllEnvs());

test.each(["", "/", "/api", "/api/"])("accepts an address that ends in %j", (suffix) => {
  vi.stubEnv("EXPO_PUBLIC_API_URL", `https://server.test${suffix}`);
  expect(getApiUrl()).toBe("https://server.test/api");
});

test("names the setting when it is missing", () => {
  vi.stubEnv("EXPO_PUBLIC_API_URL", "");
  expect(getApiUrl).toThrow("EXPO_PUBLIC_API_URL");
});
