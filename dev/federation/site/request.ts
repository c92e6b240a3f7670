export type SiteRequestKind =
  | "robots"
  | "rating-list"
  | "ranking-list"
  | "profile"
  | "event"
  | "event-info"
  | "event-entries"
  | "event-phases"
  | "event-athletes"
  | "event-results"
  | "unknown";

/** What a request asks for. The request log holds these, and faults select by them. */
export interface SiteRequest {
  kind: SiteRequestKind;
  method: string;
  userAgent: string | null;
  listCode?: number;
  /** From 0. */
  pageIndex?: number;
  athleteId?: number;
  eventId?: number;
  categoryCode?: number;
}

export const LIST_BOXES = { "rating-list": "cmbRating", "ranking-list": "cmbRANKING" };
export type ListKind = keyof typeof LIST_BOXES;

export const EVENT_ID_PREFIX = "MainContent_MainContent_";
const EVENT_NAME_PREFIX = "ctl00$ctl00$MainContent$MainContent$";

const EVENT_CALLBACK_KINDS: Partial<Record<string, SiteRequestKind>> = {
  [`${EVENT_NAME_PREFIX}cbInfo`]: "event-info",
  [`${EVENT_NAME_PREFIX}EventoTabPage$Inscricoes$CardViewInscricoes`]: "event-entries",
  [`${EVENT_NAME_PREFIX}EventoTabPage$Resultados$cmbFase`]: "event-phases",
  [`${EVENT_NAME_PREFIX}EventoTabPage$Resultados$cmbAtleta`]: "event-athletes",
  [`${EVENT_NAME_PREFIX}EventoTabPage$Resultados$CardViewResultado`]: "event-results",
};

const GRID_CALLBACK = /^c\d:KV\|2;\[\];GB\|(\d+);((\d+)\|([A-Z]+)(\d+)\|(.*));$/;

function getNumber(parameters: URLSearchParams, name: string): number | undefined {
  return parameters.has(name) ? Number(parameters.get(name)) : undefined;
}

/** Returns the argument of the grid callback `command`, or undefined when a length prefix is wrong. */
export function getCallbackArgument(form: URLSearchParams, command: string): string | undefined {
  const [, callLength, call, commandLength, sentCommand, argumentLength, argument] =
    GRID_CALLBACK.exec(form.get("__CALLBACKPARAM") ?? "") ?? [];
  const isValid =
    sentCommand === command &&
    Number(commandLength) === command.length &&
    Number(callLength) === call?.length &&
    Number(argumentLength) === argument?.length;
  return isValid ? argument : undefined;
}

function getPageIndex(form: URLSearchParams): number | undefined {
  if (!form.has("__CALLBACKID")) return 0;
  const argument = getCallbackArgument(form, "PAGERONCLICK");
  return argument?.startsWith("PN") ? Number(argument.slice(2)) : undefined;
}

type RequestTarget = Omit<SiteRequest, "method" | "userAgent">;

function parseListTarget(kind: ListKind, form: URLSearchParams): RequestTarget {
  const listCode = getNumber(form, `mainContent_${LIST_BOXES[kind]}_VI`);
  return { kind, listCode, pageIndex: getPageIndex(form) };
}

function parseEventTarget(url: URL, form: URLSearchParams): RequestTarget {
  const callbackId = form.get("__CALLBACKID");
  return {
    kind: callbackId === null ? "event" : (EVENT_CALLBACK_KINDS[callbackId] ?? "unknown"),
    eventId: getNumber(url.searchParams, "EVE_Evento_ID"),
    categoryCode: getNumber(form, `${EVENT_ID_PREFIX}cmbCategoria_VI`),
  };
}

function parseTarget(url: URL, form: URLSearchParams): RequestTarget {
  switch (url.pathname.toLowerCase()) {
    case "/robots.txt":
      return { kind: "robots" };
    case "/iui/site/ratingresultado":
      return parseListTarget("rating-list", form);
    case "/iui/site/rankingresultado":
      return parseListTarget("ranking-list", form);
    case "/iui/site/ratingresultadodetalhe":
      return { kind: "profile", athleteId: getNumber(url.searchParams, "Associado") };
    case "/iui/app/evento":
      return parseEventTarget(url, form);
    default:
      return { kind: "unknown" };
  }
}

export function parseSiteRequest(request: Request, form: URLSearchParams): SiteRequest {
  const target = parseTarget(new URL(request.url), form);
  return { ...target, method: request.method, userAgent: request.headers.get("User-Agent") };
}
