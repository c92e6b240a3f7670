import type { Page } from "@playwright/test";

/** The rows that open a profile, on the screen that is shown. */
export function getAthleteRows(page: Page) {
  return page.getByRole("link").and(page.locator('[href^="/athletes/"]'));
}

/** Selects a tab or a chip. */
export function selectOption(page: Page, name: string) {
  return page.getByRole("radio", { name, exact: true }).click();
}

export async function selectState(page: Page, state: string) {
  await page.getByRole("button", { name: /^State/ }).click();
  await selectOption(page, state);
}

/** Lists the rendered links to `pathPrefix` from top to bottom, which recycling makes differ from DOM order. */
export function listLinks(page: Page, pathPrefix: string) {
  return page
    .getByRole("link")
    .and(page.locator(`[href^="${pathPrefix}"]`))
    .evaluateAll((links: HTMLAnchorElement[]) =>
      links
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((link) => ({
          id: link.pathname.split("/")[2]!,
          text: link.innerText.replace(/\s+/g, " "),
        })),
    );
}

export async function listAthleteIds(page: Page) {
  return (await listLinks(page, "/athletes/")).map(({ id }) => id);
}
