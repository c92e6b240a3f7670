import type { CalendarDay } from "@set-a-set/domain";
import { createWorld, type WorldOptions } from "../world/create-world";
import { createProfiles } from "../world/profiles";
import type { World } from "../world/types";
import { applyReplyFault, consumeFault, type SiteFault } from "./faults";
import { createErrorReply } from "./replies";
import { parseSiteRequest, type SiteRequest } from "./request";
import { routeRequest, type RouteRequest, type SiteContent } from "./routes";
import { hasHiddenFields, SessionCookies } from "./session";

const DEFAULT_ROBOTS_TXT = "User-agent: *\nDisallow: /Account/\n";

function createContent(options: WorldOptions, robotsTxt: string): SiteContent {
  const world = createWorld(options);
  return { world, profiles: createProfiles(world), robotsTxt };
}

/** The stand-in for the federation's site, reached through `fetch` with no socket. */
export class FederationSite {
  /** Every request so far, oldest first. A test may empty it. */
  readonly requests: SiteRequest[] = [];
  readonly #options: WorldOptions;
  readonly #cookies = new SessionCookies();
  #content: SiteContent;
  #faults: SiteFault[] = [];

  constructor(options: WorldOptions) {
    this.#options = options;
    this.#content = createContent(options, DEFAULT_ROBOTS_TXT);
  }

  /** The truth behind the pages, on the site's current date. */
  get world(): World {
    return this.#content.world;
  }

  setDate(date: CalendarDay): void {
    this.#content = createContent({ ...this.#options, date }, this.#content.robotsTxt);
  }

  setRobotsTxt(robotsTxt: string): void {
    this.#content.robotsTxt = robotsTxt;
  }

  addFault(fault: SiteFault): void {
    this.#faults.push({ ...fault });
  }

  clearFaults(): void {
    this.#faults = [];
  }

  /** Answers for any origin. */
  readonly fetch: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    const reply = await this.handleRequest(request);
    request.signal.throwIfAborted();
    return reply;
  };

  async handleRequest(request: Request): Promise<Response> {
    const form = new URLSearchParams(await request.text());
    const siteRequest = parseSiteRequest(request, form);
    this.requests.push(siteRequest);

    const fault = consumeFault(this.#faults, siteRequest);
    if (fault?.kind === "stale-cookies") this.#cookies.expireAll();
    const reply = this.#createReply(request, { ...siteRequest, form, faultKind: fault?.kind });
    return fault ? applyReplyFault(fault, reply, request.signal) : reply;
  }

  #createReply(request: Request, routed: RouteRequest): Response {
    const { kind, form } = routed;
    const hasSession = this.#cookies.isAccepted(request);
    const pageName = kind === "rating-list" || kind === "ranking-list" ? kind : "event";
    if (request.method === "POST" && !(hasSession && hasHiddenFields(form, pageName))) {
      return createErrorReply("Invalid viewstate.");
    }
    const reply = routeRequest(this.#content, routed);
    if (!hasSession && kind !== "robots") this.#cookies.addToReply(reply);
    return reply;
  }
}
