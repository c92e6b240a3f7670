import { expect, test } from "vitest";
import { renderEventPage } from "../test/markup";
import { parseEventPage } from "./event-page";

function parseCategories(itemsInfo: string) {
  return parseEventPage(renderEventPage("12 - COPA SOL", itemsInfo), 12)?.categories;
}

test("keeps the dashes inside an event's name", () => {
  expect(parseEventPage(renderEventPage("12 - ESTADUAL - 1&#170; ETAPA"), 12)?.name).toBe(
    "ESTADUAL - 1ª ETAPA",
  );
});

test("reads category codes with or without quotes", () => {
  const categories = parseCategories(String.raw`[
    {'value':1056,'text':'ROM 9 Inscrito(s) e 2 Pré-inscrito(s)'},
    {'value':'53','text':'SUB [D\'OURO] 13 4 Inscrito(s) e 0 Pré-inscrito(s)'}]`);
  expect(categories).toEqual([
    { code: 1056, name: "ROM", entryCount: 11 },
    { code: 53, name: "SUB [D'OURO] 13", entryCount: 4 },
  ]);
});

test("omits the items that are no category, whatever their label", () => {
  expect(parseCategories("[{'value':88888888,'text':'?'},{'value':'99999999','text':''}]")).toEqual(
    [],
  );
});

test("refuses a category label in an unknown format", () => {
  expect(() => parseCategories("[{'value':58,'text':'ABSOLUTO B (3)'}]")).toThrow("category 58");
});

test("reads an event whose category list declares no items", () => {
  const html = renderEventPage("12 - COPA SOL").replace("'itemsInfo':[]", "");
  expect(parseEventPage(html, 12)?.categories).toEqual([]);
});

test("refuses categories that are declared in an unknown way", () => {
  const html = renderEventPage("12 - COPA SOL", "[{'value':58,'text':'B 3 Inscrito(s)'}]");
  expect(() => parseEventPage(html.replaceAll("itemsInfo", "items"), 12)).toThrow("itemsInfo");
});

test.each(["", "12 - "])("reads the title %j as an unused number", (title) => {
  expect(parseEventPage(renderEventPage(title), 12)).toBeNull();
});

test("refuses an empty title above categories", () => {
  const html = renderEventPage("", "[{'value':58,'text':'B 3 Inscrito(s)'}]");
  expect(() => parseEventPage(html, 12)).toThrow("title is not");
});

test("does not mistake a maintenance page for an unused number", () => {
  expect(() => parseEventPage("<h1>Em manutenção</h1>", 12)).toThrow("Titulo");
});

test("refuses the page of another event", () => {
  expect(() => parseEventPage(renderEventPage("13 - COPA SOL"), 12)).toThrow("event 13");
});
