import parseRobots from "robots-parser";
import { ImportError } from "../../../import/import-error";
import type { FormFields } from "../parsers/markup";
import {
  PageNotFoundError,
  SiteUnavailableError,
  UnexpectedReplyError,
  SiteError,
} from "../site-error";
import {
  HttpTransport,
  USER_AGENT,
  type HttpResponse,
  type TransportOptions,
} from "./http-transport";

export type RequestKind =
  | "robots.txt"
  | "rating list"
  | "ranking list"
  | "profile"
  | "event page"
  | "event category";

export interface SiteClientOptions extends TransportOptions {
  origin: string;
  maxAttemptCount: number;
  /** Called for every request, retries included. */
  onRequest?: (kind: RequestKind) => void;
}

export interface SiteRequest {
  kind: RequestKind;
  path: string;
  form?: FormFields;
}

type RobotsRules = ReturnType<typeof parseRobots>;

const MAX_REDIRECT_COUNT = 5;
const SAME_SESSION_ATTEMPT_COUNT = 2;
const MIN_BACKOFF_BASE_MS = 50;
const ROBOTS_MAX_AGE_MS = 24 * 60 * 60 * 1000;
const SERVER_ERROR_TEXT = /Invalid viewstate|Object reference not set/;

/** Requests the site's pages within robots.txt, and retries with exponential backoff. */
export class SiteClient {
  private readonly transport: HttpTransport;
  private robots: { rules: RobotsRules; expiresAtMs: number } | null = null;

  constructor(private readonly options: SiteClientOptions) {
    this.transport = new HttpTransport(options);
  }

  /** Returns the body of a successful response. Only a `SiteUnavailableError` is retried here. */
  async fetchText({ kind, path, form }: SiteRequest): Promise<string> {
    const { status, body } = await this.followRedirects(
      kind,
      new URL(path, this.options.origin),
      form,
    );
    if (status === 404) throw new PageNotFoundError("HTTP status 404");
    if (status !== 200) throw new UnexpectedReplyError(`HTTP status ${status}`);
    const errorText = SERVER_ERROR_TEXT.exec(body)?.[0];
    if (errorText) throw new UnexpectedReplyError(`site answered "${errorText}"`);
    return body;
  }

  /**
   * Repeats `operation` after an unexpected reply: once as it is, for a transient fault, and then
   * without cookies, because an expired session has no known signature. When `isNewSession` is
   * true, it must GET its page again before any POST.
   */
  retryUnexpectedReply<T>(operation: (isNewSession: boolean) => Promise<T>): Promise<T> {
    return this.retryOnError(UnexpectedReplyError, (attempt) => {
      const isNewSession = attempt > SAME_SESSION_ATTEMPT_COUNT;
      if (isNewSession) this.transport.clearCookies();
      return operation(isNewSession);
    });
  }

  async retryOnError<T>(
    errorClass: typeof SiteError,
    operation: (attempt: number) => Promise<T>,
  ): Promise<T> {
    const { maxAttemptCount, paceMs, sleep, signal } = this.options;
    for (let attempt = 1; ; attempt++) {
      try {
        return await operation(attempt);
      } catch (error) {
        if (!(error instanceof errorClass) || attempt === maxAttemptCount) throw error;
        await sleep(Math.max(paceMs, MIN_BACKOFF_BASE_MS) * 2 ** attempt, signal);
      }
    }
  }

  /** Redirects are followed here, so that each one is paced and stays within the origin. */
  private async followRedirects(
    kind: RequestKind,
    url: URL,
    form?: FormFields,
    redirectCount = 0,
  ): Promise<HttpResponse> {
    if (kind !== "robots.txt") await this.assertAllowed(kind, url);
    const response = await this.retryOnError(SiteUnavailableError, () => {
      this.options.onRequest?.(kind);
      return this.transport.sendRequest(url, form);
    });
    const target = response.location === null ? null : URL.parse(response.location, url.href);
    if (!target || form || redirectCount === MAX_REDIRECT_COUNT) return response;
    if (target.origin !== url.origin)
      throw new UnexpectedReplyError("site redirects to another origin");
    return this.followRedirects(kind, target, undefined, redirectCount + 1);
  }

  private async assertAllowed(kind: RequestKind, url: URL): Promise<void> {
    const nowMs = this.options.getNow().getTime();
    if (!this.robots || nowMs >= this.robots.expiresAtMs) {
      const rules = await this.fetchRobotsRules();
      this.robots = { rules, expiresAtMs: nowMs + ROBOTS_MAX_AGE_MS };
      this.transport.crawlDelayMs = (rules.getCrawlDelay(USER_AGENT) ?? 0) * 1000;
    }
    if (!this.robots.rules.isAllowed(url.href.toLowerCase(), USER_AGENT)) {
      throw new ImportError(`The site's robots.txt disallows ${kind} requests.`);
    }
  }

  /** Follows RFC 9309: a 4xx status allows everything, and a 5xx status nothing. */
  private async fetchRobotsRules(): Promise<RobotsRules> {
    const url = new URL("/robots.txt", this.options.origin);
    try {
      return await this.retryOnError(UnexpectedReplyError, async () => {
        const { status, body } = await this.followRedirects("robots.txt", url);
        if (status >= 500) throw new UnexpectedReplyError(`HTTP status ${status}`);
        // The site's paths are case-insensitive, so rules and URLs are compared in lower case.
        return parseRobots(url.href, status === 200 ? body.toLowerCase() : "");
      });
    } catch (error) {
      if (!(error instanceof SiteError)) throw error;
      const message = `The site's robots.txt could not be read: ${error.message}`;
      throw new ImportError(message, { cause: error.cause });
    }
  }
}
