import { expect, test } from "vitest";
import {
  renderCallbackReply,
  renderListPage,
  renderListRow,
  renderListTable,
} from "../test/markup";
import { parseFirstListPage, parseLaterListPage } from "./list-page";

const row = renderListRow({
  id: 4471,
  name: "JO&#195;O  D&#39;&#193;VILA ",
  club: "CLUBE SOL - PE ",
});
const page = renderListPage(renderListTable([row], 120));

test("reads a row with its entities decoded", () => {
  expect(parseFirstListPage(page, "cmbRating").rows).toEqual([
    {
      athleteId: 4471,
      position: 1,
      points: 1420,
      name: "JOÃO D'ÁVILA",
      clubLabel: "CLUBE SOL - PE",
    },
  ]);
});

test("reads the total, the selection and the state that the next request echoes", () => {
  expect(parseFirstListPage(page, "cmbRating")).toMatchObject({
    totalRowCount: 120,
    selectedCode: 43,
    form: {
      year: "2026",
      callbackState: "c3RhdGU=",
      hiddenFields: { __VIEWSTATE: "__VIEWSTATE+value/=" },
    },
  });
});

test("reads a later page that does not repeat the total", () => {
  const html = renderListTable([row]).replace("itemCount", "other");
  expect(parseLaterListPage(renderCallbackReply({ result: { html } }))).toMatchObject({
    totalRowCount: null,
    rows: [{ athleteId: 4471 }],
  });
});

test("gives no points for a number in an unknown format", () => {
  const html = renderListPage(renderListTable([renderListRow({ points: "2.000" })]));
  expect(parseFirstListPage(html, "cmbRating").rows[0]?.points).toBeNull();
});

test.each([
  "DXMainTable",
  "FonteTextoClaro",
  "Associado",
  "Rk",
  "Pts",
  "itemCount",
  "callbackState",
  "__EVENTVALIDATION",
  "cmbAno",
])("names %s when the markup lacks it", (marker) => {
  expect(() => parseFirstListPage(page.replaceAll(marker, "changed"), "cmbRating")).toThrow(marker);
});
