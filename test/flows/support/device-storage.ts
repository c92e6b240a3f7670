import { expect, type Page } from "@playwright/test";

export function listStorageKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage));
}

/** Waits until storage holds the saved copies `keys`, such as "directory" or "history:4471". */
export async function waitForSavedCopies(page: Page, ...keys: string[]) {
  await expect
    .poll(() => listStorageKeys(page), { intervals: [100] })
    .toEqual(expect.arrayContaining(keys.map((key) => `cache:info:${key}`)));
}

/** Waits until the app can start with no network. The test needs `serviceWorkers: "allow"`. */
export async function waitForInstalledApp(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Uses up the origin's quota with a value that is not the app's, under the key "filler". */
export async function fillStorage(page: Page) {
  await page.evaluate(() => {
    let length = 0;
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem("filler", "x".repeat(length + step));
        length += step;
      } catch {
        // Over the quota, so the next iteration tries half the step.
      }
    }
  });
}
