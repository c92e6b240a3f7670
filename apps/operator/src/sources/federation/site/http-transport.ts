import getStream, { MaxBufferError } from "get-stream";
import { CookieJar } from "tough-cookie";
import { ImportError } from "../../../import/import-error";
import type { FormFields } from "../parsers/markup";
import { SiteUnavailableError, UnexpectedReplyError } from "../site-error";

export const USER_AGENT = "SetASet/1.0 (independent table tennis ratings viewer; weekly import)";

const MAX_RESPONSE_BYTES = 32_000_000;
const MAX_RETRY_AFTER_MS = 60 * 60 * 1000;
const UNAVAILABLE_STATUSES = new Set([408, 429, 502, 503, 504]);

export interface TransportOptions {
  fetch: typeof fetch;
  getNow: () => Date;
  /** Must reject when `signal` aborts. */
  sleep: (durationMs: number, signal: AbortSignal) => Promise<void>;
  /** Least time from the end of one request to the start of the next. */
  paceMs: number;
  /** Covers the whole response, body included. */
  timeoutMs: number;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  location: string | null;
  body: string;
}

function parseRetryAfterMs(header: string | null, nowMs: number): number {
  if (header === null) return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowMs;
  return Number.isNaN(delayMs) ? 0 : delayMs;
}

/** Sends one request at a time, with pace, cookies, a timeout and a size limit. It never retries. */
export class HttpTransport {
  /** The `Crawl-delay` of robots.txt, which applies when it exceeds `paceMs`. */
  crawlDelayMs = 0;

  private cookies = new CookieJar();
  private lastResponseAtMs = -Infinity;
  private retryAfterMs = 0;

  constructor(private readonly options: TransportOptions) {}

  clearCookies(): void {
    this.cookies = new CookieJar();
  }

  /** Sends a POST if `form` is given, else a GET. */
  async sendRequest(url: URL, form?: FormFields): Promise<HttpResponse> {
    const { signal, timeoutMs, getNow } = this.options;
    await this.waitForPace();
    signal.throwIfAborted();

    // On Node 20, AbortSignal.any retains memory per request for as long as `signal` lives.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal.addEventListener("abort", abortRequest);
    try {
      return await this.fetchResponse(url, form, controller.signal);
    } catch (cause) {
      signal.throwIfAborted();
      if (cause instanceof SiteUnavailableError) throw cause;
      if (cause instanceof MaxBufferError) {
        throw new UnexpectedReplyError(`response exceeds ${MAX_RESPONSE_BYTES} bytes`);
      }
      if (controller.signal.aborted)
        throw new SiteUnavailableError(`timeout after ${timeoutMs} ms`);
      throw new SiteUnavailableError("connection failed", { cause });
    } finally {
      clearTimeout(timer);
      signal.removeEventListener("abort", abortRequest);
      this.lastResponseAtMs = getNow().getTime();
    }
  }

  private async waitForPace(): Promise<void> {
    const { paceMs, getNow, sleep, signal } = this.options;
    if (this.retryAfterMs > MAX_RETRY_AFTER_MS) {
      const minutes = Math.ceil(this.retryAfterMs / 60_000);
      throw new ImportError(
        `The site sent Retry-After for ${minutes} minutes. Run again after that.`,
      );
    }
    const elapsedMs = getNow().getTime() - this.lastResponseAtMs;
    const delayMs = Math.max(paceMs, this.crawlDelayMs, this.retryAfterMs) - elapsedMs;
    if (delayMs > 0) await sleep(delayMs, signal);
  }

  private async fetchResponse(
    url: URL,
    form: FormFields | undefined,
    signal: AbortSignal,
  ): Promise<HttpResponse> {
    const cookie = this.cookies.getCookieStringSync(url.href);
    const {
      status,
      headers,
      body: stream,
    } = await this.options.fetch(url, {
      headers: { "user-agent": USER_AGENT, ...(cookie && { cookie }) },
      redirect: "manual",
      signal,
      ...(form && { method: "POST", body: new URLSearchParams(form) }),
    });
    this.retryAfterMs = parseRetryAfterMs(
      headers.get("retry-after"),
      this.options.getNow().getTime(),
    );
    for (const header of headers.getSetCookie()) {
      this.cookies.setCookieSync(header, url.href, { ignoreError: true });
    }
    const body = stream ? await getStream(stream, { maxBuffer: MAX_RESPONSE_BYTES }) : "";
    if (UNAVAILABLE_STATUSES.has(status)) throw new SiteUnavailableError(`HTTP status ${status}`);
    return { status, location: headers.get("location"), body };
  }
}
