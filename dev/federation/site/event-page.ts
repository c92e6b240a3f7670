import type { WorldEvent } from "../world/types";
import { escapeHtml, renderControlScript, renderHiddenInput, type ListItem } from "./markup";
import { EVENT_ID_PREFIX } from "./request";
import { renderFormPage } from "./session";

/** The real drop-down also has items that are no category. */
const NON_CATEGORY_ITEM: ListItem = {
  value: "99999999",
  text: "TÉCNICOS 2 Inscrito(s) e 0 Pré-inscrito(s)",
};

function listCategoryItems({ categories }: WorldEvent): ListItem[] {
  const items = categories.map(({ code, label, entries }) => ({
    value: String(code),
    text: `${label} ${entries.length} Inscrito(s) e 0 Pré-inscrito(s)`,
  }));
  return [...items, NON_CATEGORY_ITEM];
}

/** An unused event number has a page with no title and no categories. */
export function renderEventPage(event: WorldEvent | undefined): string {
  const title = event ? `${event.id} - ${event.name}` : "";
  const itemsInfo = event ? listCategoryItems(event) : [];
  const content = [
    `<h1><span id="${EVENT_ID_PREFIX}Titulo">${escapeHtml(title)}</span></h1>`,
    renderHiddenInput(`${EVENT_ID_PREFIX}cmbCategoria_VI`, itemsInfo[0]?.value ?? ""),
    renderControlScript("ASPxClientListBox", `${EVENT_ID_PREFIX}cmbCategoria_DDD_L`, { itemsInfo }),
  ];
  return renderFormPage("event", content.join("\n"));
}
