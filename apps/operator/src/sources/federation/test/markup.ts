import JSON5 from "json5";

// The least markup that the parsers need. Names and numbers are made up.

const HIDDEN_INPUTS = ["__VIEWSTATE", "__VIEWSTATEGENERATOR", "__EVENTVALIDATION"]
  .map((name) => `<input type="hidden" name="${name}" value="${name}+value/=">`)
  .join("");

function renderGrid(gridId: string, rows: string[]) {
  const body = rows.map(
    (row, index) => `<tr id="${gridId}_DXDataRow${index}"><td>${row}</td></tr>`,
  );
  return `<table id="${gridId}_DXMainTable">${body.join("")}</table>`;
}

export function renderCallbackReply(literal: unknown) {
  return `0|/*DX*/(${JSON5.stringify(literal)})`;
}

export function renderListRow({ id = 7, points = "1420", name = "ANA LIMA", club = "" } = {}) {
  return `<div class="col-md-1"><span>Rk 1</span></div>
    <div class="col-md-1"><a href="Detalhe?Ano=2026&amp;Associado=${id}">${points} Pts</a></div>
    <div class="col-md-8"><span class="FonteTexto">${name}</span><span class="FonteTextoClaro">${club}</span></div>`;
}

export function renderListTable(rows: string[], itemCount = rows.length) {
  return `${renderGrid("mainContent_grid", rows)}<script>init({'itemCount':${itemCount}})</script>`;
}

export function renderListPage(table: string, selectedCode = 43) {
  return `${HIDDEN_INPUTS}<input id="mainContent_cmbRating_VI" value="${selectedCode}">
    <input id="mainContent_cmbAno_VI" value="2026">${table}<script>init({'callbackState':'c3RhdGU='})</script>`;
}

export function renderProfilePage({
  name = "ANA LIMA",
  flag = "/flags/PE.jpg",
  events = [] as string[][],
  matches = [] as string[][],
} = {}) {
  const renderRow = (cells: string[]) =>
    cells.map((cell) => `<span class="dxeBase_PlasticBlue">${cell}</span>`).join("");
  return `<span id="mainContent_lblNome">${name}</span><span id="mainContent_lblIdade">12</span>
    <img id="mainContent_imgBandeiraUF" src="${flag}">
    ${renderGrid("mainContent_grideventos", events.map(renderRow))}
    ${renderGrid("mainContent_ASPxGridView1", matches.map(renderRow))}`;
}

export function renderEventPage(title: string, itemsInfo = "[]") {
  return `${HIDDEN_INPUTS}<span id="MainContent_MainContent_Titulo">${title}</span><script>
    ASPx.createControl(ListBox,'MainContent_MainContent_cmbFase_DDD_L','',{'itemsInfo':[{'value':'G','text':'Grupo'}]});
    ASPx.createControl(ListBox,'MainContent_MainContent_cmbCategoria_DDD_L','',{'itemsInfo':${itemsInfo}},{'Init':function (s, e) {}});
    </script>`;
}

export function renderCardsReply(
  cards: string[][],
  {
    view = "Resultados_CardViewResultado",
    code = 58,
    script = "",
    keys = cards.map((_, index) => String(100 + index)),
  } = {},
) {
  const renderCell = (cell: string) =>
    `<div class="dxflNestedControlCell_MaterialCompact">\r\n\t${cell || "&nbsp;"}\r\n</div>`;
  const renderCard = (cells: string[]) =>
    `<div class="dxcvBreakpointsCard_MaterialCompact"><div></div>${cells.map(renderCell).join("")}</div>`;
  const html = `<table id="MainContent_MainContent_EventoTabPage_${view}_DXMainTable">
    <tr><td>${cards.map(renderCard).join("")}</td></tr></table><script>${script}</script>`;
  return renderCallbackReply({
    result: { stateObject: { keys }, html },
    cp: { cpCategoriaId: String(code) },
  });
}

export function createResultCells(nameA = "ANA  LIMA", nameB = "BIA  REIS") {
  return [
    ["SUB-13 FEM - Final ", "3-0", "Jogo 001 - Mesa 2 - 09:00", "14/03/2026"],
    [nameA, "3", "11", "11", "12", "", ""],
    [nameB, "0", "4", "9", "10", "", ""],
  ].flat();
}
