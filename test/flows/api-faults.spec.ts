import type { Locator } from "@playwright/test";
import { waitForSavedCopies } from "./support/device-storage";
import { expect, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";

const { id } = NAMED_ATHLETES.twelveMatches;
const WIN_RATE = "81.8 %";
const REQUEST_TIMEOUT_MS = 10_000;
const FAULTS = ["slow", "unreachable", "server-error", "login-page"] as const;

test.beforeEach(({ page }) => page.clock.install());

for (const fault of FAULTS) {
  test.describe(`with the API fault "${fault}"`, () => {
    async function expectAfterTimeout(locator: Locator) {
      if (fault === "slow") await locator.page().clock.fastForward(REQUEST_TIMEOUT_MS);
      await expect(locator).toBeVisible();
    }

    test("an unsaved profile says so, and Retry loads it", async ({ page, backend }) => {
      backend.setApiFault(fault);
      await Promise.all([page.waitForRequest(/\/history$/), page.goto(`/athletes/${id}`)]);
      await expectAfterTimeout(page.getByText("Couldn't load data"));

      // Ending the fault any earlier would let the app's own polling load the profile.
      await page.route(/\/history$/, (route) => {
        backend.setApiFault("none");
        return route.continue();
      });
      await page.getByRole("button", { name: "Retry" }).click();
      await expect(page.getByText(WIN_RATE)).toBeVisible();
    });

    test("a stale saved profile shows with the banner", async ({ page, backend }) => {
      await page.goto(`/athletes/${id}`);
      await waitForSavedCopies(page, `history:${id}`);
      backend.setApiFault(fault);
      await page.clock.fastForward("07:00:00");

      await page.reload();
      await expect(page.getByText(WIN_RATE)).toBeVisible();
      await expectAfterTimeout(page.getByText(/Offline – showing data saved on /));
      await expect(page.getByText(WIN_RATE)).toBeVisible();
      await waitForSavedCopies(page, `history:${id}`);
    });
  });
}

test("an unknown athlete is not available", async ({ page }) => {
  await page.goto("/athletes/999999999");
  await expect(page.getByText("Not available", { exact: true })).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();
});
