import type { WorldCategory } from "../world/types";
import { createEntryCards, createResultCards, renderCardView, type Card } from "./cards";
import { renderControlScript, type ListItem } from "./markup";
import { createCallbackReply, createErrorReply } from "./replies";
import type { SiteRequestKind } from "./request";
import { createStateToken } from "./session";

const PHASE_ITEMS: ListItem[] = [
  { value: "U", text: "Única" },
  { value: "G", text: "Grupo" },
  { value: "8F", text: "Oitavas de Final" },
  { value: "4F", text: "Quartas de Final" },
  { value: "SF", text: "Semi Final" },
  { value: "F", text: "Final" },
];

function listPhaseItems({ matches }: WorldCategory): ListItem[] {
  return PHASE_ITEMS.filter(({ text }) => matches.some(({ phase }) => phase.startsWith(text)));
}

function listAthleteItems({ entries }: WorldCategory): ListItem[] {
  return entries.map(({ athleteId, name }) => ({ value: String(athleteId), text: name }));
}

function createCardReply(view: string, cards: readonly Card[], categoryCode: number): Response {
  const keys = cards.map(({ key }) => String(key));
  const paging = { pageRowCount: cards.length, pageRowSize: 12, pageIndex: -1 };
  return createCallbackReply({
    result: {
      stateObject: { keys, callbackState: createStateToken(view), selection: "" },
      html: renderCardView(view, cards) + renderControlScript("ASPxClientCardView", view, paging),
    },
    cp: { cpCategoriaId: String(categoryCode) },
  });
}

export function createEventCallbackReply(kind: SiteRequestKind, category: WorldCategory): Response {
  const { code } = category;
  switch (kind) {
    case "event-info":
      return createCallbackReply({ result: { data: null, parameter: String(code) } });
    case "event-phases":
      return createCallbackReply({ result: { i: listPhaseItems(category) } });
    case "event-athletes":
      return createCallbackReply({ result: { i: listAthleteItems(category) } });
    case "event-entries":
      return createCardReply("Inscricoes_CardViewInscricoes", createEntryCards(category), code);
    case "event-results":
      return createCardReply("Resultados_CardViewResultado", createResultCards(category), code);
    default:
      return createErrorReply();
  }
}
