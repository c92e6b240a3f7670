import type { SiteClientOptions } from "../site/site-client";
import { createSiteClient } from "../site/site-connection";
import { createVirtualClock } from "./virtual-clock";

export interface LoggedRequest {
  path: string;
  method: string;
  headers: Headers;
  form: URLSearchParams;
  signal: AbortSignal;
  /** Virtual milliseconds since the client was created. */
  sentAtMs: number;
}

type Reply = string | Response;

/** Returns a client whose `fetch` is `respond`. The request log omits robots.txt. */
export function createTestClient(
  respond: (request: LoggedRequest, index: number) => Reply | Promise<Reply>,
  {
    getRobots = () => new Response(null, { status: 404 }),
    ...options
  }: Partial<SiteClientOptions> & { getRobots?: () => Response } = {},
) {
  const clock = createVirtualClock();
  const startMs = clock.getNow().getTime();
  const requests: LoggedRequest[] = [];
  const fetchReply: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    const path = new URL(request.url).pathname;
    if (path === "/robots.txt") return getRobots();
    const { method, headers } = request;
    const form = new URLSearchParams(await request.text());
    const sentAtMs = clock.getNow().getTime() - startMs;
    requests.push({ path, method, headers, form, signal: init!.signal!, sentAtMs });
    const reply = await respond(requests.at(-1)!, requests.length - 1);
    return typeof reply === "string" ? new Response(reply) : reply;
  };
  const client = createSiteClient(
    { origin: "http://127.0.0.1", paceMs: 0, fetch: fetchReply, ...clock, ...options },
    { signal: options.signal ?? new AbortController().signal, onRequest: options.onRequest },
  );
  return { client, requests, clock };
}
