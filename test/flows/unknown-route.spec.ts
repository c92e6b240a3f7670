import { expect, test } from "./support/fixtures";

test("an unknown route shows a way home", async ({ page }) => {
  await page.goto("/no/such/page");
  await expect(page.getByText("Page not found")).toBeVisible();

  await page.getByText("Go to Home").tap();

  await expect(page).toHaveURL("/");
  await expect(page.getByText("Follow athletes to see them here")).toBeVisible();
});
