import { getCardNames, isSinglesDraw } from "../matches/card-sides";
import { findOptionsError, hasSameShortNames, mergeEntrants } from "../matches/entrants";
import type { Draw } from "../matches/match-records";
import { parseEventPage, type EventCategory, type EventPage } from "../parsers/event-page";
import {
  assertCategorySelected,
  parseAthleteOptions,
  parseEntryNames,
  parseResultCards,
  type AthleteOption,
} from "../parsers/event-replies";
import { PageNotFoundError, UnexpectedReplyError, withErrorLocation } from "../site-error";
import { createCallbackFields, formatGridCommand } from "./callback-fields";
import type { SiteClient } from "./site-client";

const CONTROL_PREFIX = "ctl00$ctl00$MainContent$MainContent$";
const ATHLETES_CONTROL = "EventoTabPage$Resultados$cmbAtleta";
const ENTRIES_CONTROL = "EventoTabPage$Inscricoes$CardViewInscricoes";
const RESULTS_CONTROL = "EventoTabPage$Resultados$CardViewResultado";
const REFRESH_OPTIONS_COMMAND = "LECCP|7;REFRESH;LBCRI|4;0:-2;";

function getEventPath(eventId: number): string {
  return `/IUI/App/Evento?EVE_Evento_ID=${eventId}`;
}

async function fetchEventPage(client: SiteClient, eventId: number): Promise<EventPage | null> {
  try {
    const html = await client.fetchText({ kind: "event page", path: getEventPath(eventId) });
    return parseEventPage(html, eventId);
  } catch (error) {
    if (error instanceof PageNotFoundError) return null;
    throw error;
  }
}

/** Reads the categories of one event. */
export class EventReader {
  constructor(
    private readonly client: SiteClient,
    readonly eventId: number,
    public page: EventPage,
  ) {}

  async readDraw(category: EventCategory): Promise<Draw> {
    const results = await withErrorLocation(`category ${category.code}`, () =>
      this.client.retryUnexpectedReply(async (isNewSession) => {
        if (isNewSession) await this.reloadPage();
        return this.fetchResults(category.code);
      }),
    );
    return {
      eventId: this.eventId,
      eventName: this.page.name,
      categoryName: category.name,
      ...results,
    };
  }

  private async reloadPage(): Promise<void> {
    const page = await fetchEventPage(this.client, this.eventId);
    if (!page) throw new UnexpectedReplyError("event page is no longer found");
    this.page = page;
  }

  private async fetchResults(code: number): Promise<Pick<Draw, "cards" | "entrants">> {
    const options = await this.fetchAthleteOptions(code);
    const cards = parseResultCards(await this.fetchCardView(RESULTS_CONTROL, code), code);
    const cardNames = isSinglesDraw(cards) ? getCardNames(cards) : [];
    if (cardNames.length === 0 || hasSameShortNames(options, cardNames))
      return { cards, entrants: options };

    // The drop-down may be left over from another category. The entry cards name theirs.
    const entryNames = parseEntryNames(await this.fetchCardView(ENTRIES_CONTROL, code), code);
    const refreshedOptions = await this.fetchAthleteOptions(code);
    const error = findOptionsError(refreshedOptions, entryNames, cardNames);
    if (error) throw new UnexpectedReplyError(`athlete drop-down ${error}`);
    return { cards, entrants: mergeEntrants(refreshedOptions, entryNames) };
  }

  private async fetchAthleteOptions(code: number): Promise<AthleteOption[]> {
    assertCategorySelected(await this.postCallback("cbInfo", String(code), code), code);
    return parseAthleteOptions(
      await this.postCallback(ATHLETES_CONTROL, REFRESH_OPTIONS_COMMAND, code),
    );
  }

  private fetchCardView(control: string, code: number): Promise<string> {
    return this.postCallback(control, formatGridCommand("CUSTOMCALLBACK", String(code)), code);
  }

  private postCallback(control: string, parameter: string, code: number): Promise<string> {
    const form = {
      ...this.page.hiddenFields,
      MainContent_MainContent_cmbCategoria_VI: String(code),
      [`${CONTROL_PREFIX}cmbCategoria`]: String(code),
      ...createCallbackFields(CONTROL_PREFIX + control, parameter),
    };
    return this.client.fetchText({
      kind: "event category",
      path: getEventPath(this.eventId),
      form,
    });
  }
}

/** Returns null when no event has the number `eventId`. */
export async function openEvent(client: SiteClient, eventId: number): Promise<EventReader | null> {
  const page = await client.retryUnexpectedReply(() => fetchEventPage(client, eventId));
  return page && new EventReader(client, eventId, page);
}
