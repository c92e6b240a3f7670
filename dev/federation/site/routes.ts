import type { Profile } from "../world/profiles";
import type { World, WorldCategory } from "../world/types";
import { createEventCallbackReply } from "./event-callbacks";
import { renderEventPage } from "./event-page";
import type { SiteFaultKind } from "./faults";
import { createListReply } from "./list-page";
import { renderProfilePage } from "./profile-page";
import { createErrorReply, createPageReply } from "./replies";
import { getCallbackArgument, type SiteRequest } from "./request";

/** What the site publishes. */
export interface SiteContent {
  world: World;
  profiles: Map<number, Profile>;
  robotsTxt: string;
}

export interface RouteRequest extends SiteRequest {
  form: URLSearchParams;
  faultKind?: SiteFaultKind;
}

/** Returns the category that a stale reply would show in place of `categoryCode`. */
function findOtherCategory(world: World, categoryCode?: number): WorldCategory | undefined {
  return world.events
    .flatMap((event) => event.categories)
    .find(({ code, matches }) => code !== categoryCode && matches.length > 0);
}

function routeEventCallback(world: World, request: RouteRequest): Response {
  const { kind, eventId, categoryCode, form, faultKind } = request;
  const isCardView = kind === "event-entries" || kind === "event-results";
  if (isCardView && getCallbackArgument(form, "CUSTOMCALLBACK") !== String(categoryCode)) {
    return createErrorReply();
  }
  const event = world.events.find(({ id }) => id === eventId);
  const category =
    faultKind === "wrong-category"
      ? findOtherCategory(world, categoryCode)
      : event?.categories.find(({ code }) => code === categoryCode);
  return category ? createEventCallbackReply(kind, category) : createErrorReply();
}

function routeProfile({ world, profiles }: SiteContent, athleteId?: number): Response {
  const athlete = world.athletes.find(({ id }) => id === athleteId);
  if (!athlete?.listedFrom) return createErrorReply();
  return createPageReply(renderProfilePage(athlete, world.date, profiles.get(athlete.id)));
}

export function routeRequest(content: SiteContent, request: RouteRequest): Response {
  const { world, robotsTxt } = content;
  const { kind, faultKind } = request;
  switch (kind) {
    case "unknown":
      return new Response("Not Found", { status: 404 });
    case "robots":
      return new Response(robotsTxt);
    case "rating-list":
    case "ranking-list":
      return createListReply(world, { ...request, kind, truncated: faultKind === "short-list" });
    case "profile":
      return routeProfile(content, request.athleteId);
    case "event":
      return createPageReply(
        renderEventPage(world.events.find(({ id }) => id === request.eventId)),
      );
    default:
      return routeEventCallback(world, request);
  }
}
