import { once } from "node:events";
import { renderDocument } from "./markup";
import { createPageReply } from "./replies";
import type { SiteRequest } from "./request";

export type SiteFaultKind =
  | "maintenance"
  | "changed-markup"
  | "short-list"
  | "server-error"
  | "rate-limit"
  | "hang"
  | "stale-cookies"
  | "wrong-category";

export interface SiteFault {
  kind: SiteFaultKind;
  /** Selects the affected requests. Default: all to which `kind` can apply, except robots.txt. */
  when?: (request: SiteRequest) => boolean;
  /** The number of requests that it affects. Default: no limit. */
  times?: number;
  /** For `rate-limit`. Default: 1. */
  retryAfterSeconds?: number;
}

function isApplicable({ kind, when }: SiteFault, request: SiteRequest): boolean {
  if (kind === "short-list" && request.listCode === undefined) return false;
  if (kind === "wrong-category" && request.categoryCode === undefined) return false;
  if (kind === "stale-cookies" && request.method !== "POST") return false;
  return when ? when(request) : request.kind !== "robots";
}

/** Returns the first of `faults` that applies to `request`, and counts this use against it. */
export function consumeFault(
  faults: readonly SiteFault[],
  request: SiteRequest,
): SiteFault | undefined {
  const fault = faults.find(
    (candidate) => candidate.times !== 0 && isApplicable(candidate, request),
  );
  if (fault?.times !== undefined) fault.times -= 1;
  return fault;
}

/** Applies the faults that replace or rewrite a finished `reply`. */
export async function applyReplyFault(
  { kind, retryAfterSeconds = 1 }: SiteFault,
  reply: Response,
  signal: AbortSignal,
): Promise<Response> {
  switch (kind) {
    case "maintenance":
      return createPageReply(renderDocument("Manutenção", "<h1>Sistema em manutenção</h1>"));
    case "server-error":
      return createPageReply(renderDocument("Erro", "<h1>Runtime Error</h1>"), { status: 500 });
    case "rate-limit":
      return new Response("Too Many Requests", {
        status: 429,
        headers: { "Retry-After": String(retryAfterSeconds) },
      });
    case "changed-markup": {
      const names = /DXMainTable|DXDataRow|FonteTexto|lblNome|Titulo|MaterialCompact|itemsInfo/g;
      const body = (await reply.text()).replace(names, "redesigned");
      return new Response(body, { headers: reply.headers });
    }
    case "hang":
      if (!signal.aborted) await once(signal, "abort");
      return reply;
    default:
      return reply;
  }
}
