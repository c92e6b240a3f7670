import { getSeason, type CalendarDay } from "@set-a-set/domain";

export type ScriptValue = string | number | null | ScriptValue[] | { [key: string]: ScriptValue };

// A type, not an interface, so that it is assignable to ScriptValue.
export type ListItem = { value: string; text: string };

const SCRIPT_ESCAPES: Record<string, string> = {
  "'": "\\'",
  "\\": "\\\\",
  "\r": "\\r",
  "\n": "\\n",
  "\t": "\\t",
  "--": "-\\-",
  "</script": "<\\/script",
};

/** Escapes `text` as the site does, with decimal entities for accents too. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"'\u00a0-\u00ff]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Serializes `value` as DevExpress does: JavaScript with single quotes, which is not JSON. */
export function toScriptLiteral(value: ScriptValue): string {
  if (typeof value === "string") {
    return `'${value.replace(/['\\\r\n\t]|--|<\/script/g, (text) => SCRIPT_ESCAPES[text] ?? text)}'`;
  }
  if (value === null || typeof value === "number") return String(value);
  if (Array.isArray(value)) return `[${value.map(toScriptLiteral).join(",")}]`;
  const properties = Object.entries(value).map(
    ([key, item]) => `'${key}':${toScriptLiteral(item)}`,
  );
  return `{${properties.join(",")}}`;
}

export function formatDate(day: CalendarDay): string {
  return `${day.slice(8)}/${day.slice(5, 7)}/${getSeason(day)}`;
}

export function renderControlScript(
  className: string,
  id: string,
  properties: Record<string, ScriptValue>,
): string {
  const call = `ASPx.createControl(${className},'${id}','',${toScriptLiteral(properties)});`;
  return `<script type="text/javascript">\n<!--\n${call}\n//-->\n</script>`;
}

/** Renders a grid with one cell a row. `firstRowIndex` numbers the rows of a later page. */
export function renderGrid(id: string, rows: readonly string[], firstRowIndex = 0): string {
  const tableRows = rows.map(
    (row, index) => `<tr id="${id}_DXDataRow${firstRowIndex + index}"><td>${row}</td></tr>`,
  );
  return `<table id="${id}_DXMainTable">${tableRows.join("\r\n")}</table>`;
}

export function renderHiddenInput(name: string, value: string): string {
  return `<input type="hidden" name="${name}" id="${name}" value="${escapeHtml(value)}">`;
}

export function renderDocument(title: string, body: string): string {
  return `<!doctype html><html lang="pt-BR"><head><title>${escapeHtml(title)}</title></head><body>${body}</body></html>`;
}
