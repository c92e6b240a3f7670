import { afterEach, expect, test, vi } from "vitest";
import { createFormatters, joinDetails } from "./formatters";

afterEach(() => vi.unstubAllEnvs());

test.each(["America/Sao_Paulo", "Pacific/Honolulu", "Pacific/Auckland"])(
  "a calendar day is the same day in %s",
  (timeZone) => {
    vi.stubEnv("TZ", timeZone);
    expect(createFormatters("en").formatDay("2025-03-10")).toBe("Mar 10, 2025");
  },
);

test("dates follow the language", () => {
  expect(createFormatters("pt-BR").formatDay("2025-02-10")).toBe("10 fev 2025");
});

test("decimals follow the language", () => {
  expect(createFormatters("en").formatPercent(81.8)).toBe("81.8 %");
  expect(createFormatters("pt-BR").formatPercent(50)).toBe("50,0 %");
});

test("a missing win rate is a dash", () => {
  expect(createFormatters("en").formatPercent(null)).toBe("—");
});

test("a missing detail leaves no separator", () => {
  expect(joinDetails("Clube", "", null, "SP")).toBe("Clube · SP");
});
