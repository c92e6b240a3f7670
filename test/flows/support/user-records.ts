import type { Page } from "@playwright/test";

interface Athlete {
  id: string;
  name: string;
}

interface InitialRecords {
  me?: Athlete;
  follows?: Athlete[];
  notes?: (Athlete & { text: string })[];
  opponents?: Athlete[];
}

/** Opens `path` on a device that already holds `records`. */
export async function openWithRecords(page: Page, path: string, records: InitialRecords) {
  const { me, follows = [], notes = [], opponents = [] } = records;
  const now = new Date().toISOString();
  const values: Record<string, object> = {
    "group-sheet": { opponentIds: opponents.map(({ id }) => id), eventLevel: "estadual" },
  };
  if (me) values.me = { athleteId: me.id, name: me.name };
  for (const { id, name } of follows)
    values[`follow:${id}`] = { athleteId: id, name, addedAt: now };
  for (const { id, name, text } of notes) {
    values[`note:${id}`] = { athleteId: id, name, text, updatedAt: now };
  }

  // Any document of the origin gives access to its storage without starting the app.
  await page.goto("/api/health");
  await page.evaluate((entries) => {
    for (const [key, data] of entries) {
      localStorage.setItem(`user:${key}`, JSON.stringify({ version: 1, data }));
    }
  }, Object.entries(values));
  await page.goto(path);
}
