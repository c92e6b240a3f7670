import { foldText } from "@set-a-set/domain";
import type { EventCategory } from "../parsers/event-page";

const MIXED_DOUBLES_CODES = new Set([150, 155, 156, 157, 289, 314, 316]);
const TEAM_CATEGORY = /dupla|equipe/;
const TEAM_EVENT = /\b(?:duplas|equipes)\b/;
const SINGLES_EVENT = /\bindividua/;
const PARA_CATEGORY = /\b(?:classe|cl\.? ?\d|cadeirante|andante|parao?limp)/;
const PARA_EVENT = /\bparao?limp/;

/** Decides from the labels alone; `isSinglesDraw` checks the players' names too. */
export function isSinglesCategory(eventName: string, category: EventCategory): boolean {
  const eventText = foldText(eventName);
  if (TEAM_EVENT.test(eventText) && !SINGLES_EVENT.test(eventText)) return false;
  return !MIXED_DOUBLES_CODES.has(category.code) && !TEAM_CATEGORY.test(foldText(category.name));
}

/** The label of a para category is its players' disability class, which is never stored. */
export function isParaCategory(eventName: string, categoryName: string): boolean {
  return PARA_CATEGORY.test(foldText(categoryName)) || PARA_EVENT.test(foldText(eventName));
}
