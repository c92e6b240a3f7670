import { collapseWhitespace } from "@set-a-set/domain";
import type { Cheerio, CheerioAPI } from "cheerio/slim";
import type { AnyNode, Element } from "domhandler";
import { UnexpectedReplyError } from "../site-error";

export type FormFields = Record<string, string>;

/** Returns the first match of `selector` within `scope`, or throws. */
export function requireElement(scope: Cheerio<AnyNode>, selector: string): Cheerio<Element> {
  const element = scope.find(selector).first();
  if (element.length === 0) throw new UnexpectedReplyError(`markup has no "${selector}"`);
  return element;
}

export function requireText(scope: Cheerio<AnyNode>, selector: string): string {
  return collapseWhitespace(requireElement(scope, selector).text());
}

export function findElements(scope: Cheerio<AnyNode>, selector: string): Cheerio<Element>[] {
  const elements = scope.find(selector);
  return Array.from(elements, (_, index) => elements.eq(index));
}

export function findTexts(scope: Cheerio<AnyNode>, selector: string): string[] {
  return findElements(scope, selector).map((element) => collapseWhitespace(element.text()));
}

/** Returns the data rows of the DevExpress grid `gridId`, whose table must exist. */
export function getGridRows($: CheerioAPI, gridId: string): Cheerio<Element>[] {
  const table = requireElement($.root(), `#${gridId}_DXMainTable`);
  return findElements(table, `[id^=${gridId}_DXDataRow]`);
}

/** Returns the hidden fields that ASP.NET expects back in every POST to the page. */
export function parseHiddenFields($: CheerioAPI): FormFields {
  const getValue = (name: string): string =>
    requireElement($.root(), `input[name=${name}]`).attr("value") ?? "";
  return {
    __VIEWSTATE: getValue("__VIEWSTATE"),
    __VIEWSTATEGENERATOR: getValue("__VIEWSTATEGENERATOR"),
    __EVENTVALIDATION: getValue("__EVENTVALIDATION"),
    __VIEWSTATEENCRYPTED: "",
    __EVENTTARGET: "",
    __EVENTARGUMENT: "",
  };
}
