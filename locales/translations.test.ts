import { expect, test } from "vitest";
import { TRANSLATIONS } from "./index";

function flattenMessages(node: object, prefix = ""): [key: string, message: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (message = "") => [...new Set(message.match(/{{\w+/g))].sort();
const english = new Map(flattenMessages(TRANSLATIONS.en));
const portuguese = new Map(flattenMessages(TRANSLATIONS["pt-BR"]));

test("both languages have the same keys, apart from zero forms", () => {
  const listKeys = (messages: Map<string, string>) =>
    [...messages.keys()].filter((key) => !key.endsWith("_zero")).sort();
  expect(listKeys(portuguese)).toEqual(listKeys(english));
});

test("a message has the same placeholders in both languages", () => {
  for (const [key, message] of english) {
    expect(listPlaceholders(portuguese.get(key)), key).toEqual(listPlaceholders(message));
  }
});

test("every Portuguese plural has a zero form, because CLDR treats 0 as singular", () => {
  const singularKeys = [...portuguese.keys()].filter((key) => key.endsWith("_one"));
  expect(singularKeys.filter((key) => !portuguese.has(key.replace(/_one$/, "_zero")))).toEqual([]);
});
