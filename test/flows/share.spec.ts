import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures";
import { PROFILE_ATHLETES } from "./support/profile-athletes";

const { threeSeasons, flatRating } = PROFILE_ATHLETES;

test("a browser with a share sheet gets the athlete's name and link", async ({ page, baseURL }) => {
  const sharedLinks: unknown[] = [];
  await page.exposeFunction("recordShare", (link: unknown) => sharedLinks.push(link));
  await page.addInitScript("navigator.share = (link) => recordShare(link)");
  await page.goto(`/athletes/${threeSeasons.id}`);

  await page.getByRole("button", { name: "Share" }).tap();

  await expect
    .poll(() => sharedLinks)
    .toEqual([{ title: threeSeasons.name, url: `${baseURL}/athletes/${threeSeasons.id}` }]);
});

test("a browser with no share sheet copies a head-to-head's link", async ({
  page,
  context,
  baseURL,
}) => {
  const path = `/athletes/${threeSeasons.id}/head-to-head?opponent=${flatRating.id}`;
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript("delete Navigator.prototype.share");
  await page.goto(path);

  await page.getByRole("button", { name: "Share" }).tap();

  await expect(page.getByText("Link copied").first()).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(baseURL + path);
});

test.describe("in Portuguese", () => {
  test.use({ locale: "pt-BR" });

  test("a history exports as a CSV for a Brazilian spreadsheet", async ({ page }) => {
    await page.goto(`/athletes/${threeSeasons.id}/matches`);
    const downloadEvent = page.waitForEvent("download");

    await page.getByRole("button", { name: "Exportar como CSV" }).tap();

    const download = await downloadEvent;
    expect(download.suggestedFilename()).toBe("partidas-gaspar-trindade-lobato.csv");
    expect((await readFile(await download.path(), "utf8")).split("\r\n")).toEqual([
      "\uFEFFData;Competição;Categoria;Fase;Atleta;Adversário;Resultado;Placar;Sets;Rating inicial;Rating do adversário;Pontos;Observação",
      "24/05/2025;TAÇA PALMAS;ABSOLUTO D (MAS);Semifinal;Gaspar Trindade Lobato;Venceslau Ipiranga;Derrota;1x3;11x5 8x11 6x11 9x11;1100;751;-54;",
      "29/03/2025;COPA ARAGUAIA;ABSOLUTO D (MAS);Final;Gaspar Trindade Lobato;Leopoldo Sarmento;Vitória;3x2;7x11 9x11 11x6 12x10 11x8;980;1186;48;",
      "12/08/2023;ABERTO DO JALAPÃO;ABSOLUTO D (MAS);Grupo 2;Gaspar Trindade Lobato;Nicanor Buriti;Derrota;0x3;8x11 9x11 10x12;;;;",
      "12/08/2023;ABERTO DO JALAPÃO;ABSOLUTO D (MAS);Grupo 2;Gaspar Trindade Lobato;Venceslau Ipiranga;Vitória;3x0;11x9 11x4 7x3;;;;Set incompleto ou inválido",
      "",
    ]);
  });
});
