import { test as baseTest, type Page } from "@playwright/test";
import { Backend } from "./backend";
import { startInstallation, type Installation } from "./installation";

export { expect } from "@playwright/test";

interface TestFixtures {
  /** The server behind this test's `baseURL`. */
  backend: Backend;
  /** Airplane mode: the browser reports no network, and the origin refuses connections. */
  setOffline: (offline: boolean) => Promise<void>;
}

interface WorkerFixtures {
  sharedInstallation: Installation;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  sharedInstallation: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const installation = await startInstallation();
      await provide(installation);
      await installation.stop();
    },
    { scope: "worker" },
  ],

  backend: async ({ sharedInstallation }, provide) => {
    const backend = new Backend(sharedInstallation);
    await backend.start();
    await provide(backend);
    await backend.dispose();
  },

  baseURL: ({ backend }, provide) => provide(backend.origin),

  setOffline: ({ context, backend }, provide) =>
    provide(async (offline) => {
      if (!offline) await backend.start();
      await context.setOffline(offline);
      if (offline) await backend.stop();
    }),
});

/** Closes the app and opens `path` in a new page. Memory is lost, and storage is kept. */
export async function restartApp(page: Page, path = "/") {
  const context = page.context();
  await page.close();
  const newPage = await context.newPage();
  await newPage.goto(path);
  return newPage;
}
