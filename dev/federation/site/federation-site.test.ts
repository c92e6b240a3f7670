import { beforeEach, describe, expect, it } from "vitest";
import { FederationSite } from "./federation-site";

// The import's own tests cover what the pages say. These cover what the site refuses, and its faults.

const LIST_URL = "http://stand-in.test/iUI/Site/RatingResultado?Tipo=O";
const EVENT_URL = "http://stand-in.test/IUI/App/Evento?EVE_Evento_ID=";
const MEN_O_CODE = "56";

let site: FederationSite;

beforeEach(() => {
  site = new FederationSite({ size: 200, firstSeason: 2026, date: "2026-02-02" });
});

/** Opens `url`, and returns a function that posts its form with `fields` added. */
async function openForm(url: string) {
  const response = await site.fetch(url);
  const html = await response.text();
  const pageCookie = response.headers
    .getSetCookie()
    .map((header) => header.split(";")[0])
    .join("; ");
  const inputs = [...html.matchAll(/type="hidden" name="(.*?)".*?value="(.*?)"/g)];
  const pageFields = {
    ...Object.fromEntries(inputs.map(([, name, value]) => [name, value])),
    ctl00$mainContent$grid: JSON.stringify({
      callbackState: /'callbackState':'(.*?)'/.exec(html)?.[1],
    }),
  };
  return async (fields: Record<string, string> = {}, cookie = pageCookie) => {
    const body = new URLSearchParams({ ...pageFields, ...fields });
    return (await site.fetch(url, { method: "POST", headers: { cookie }, body })).text();
  };
}

function createPagerFields(parameter: string) {
  return {
    mainContent_cmbRating_VI: MEN_O_CODE,
    __CALLBACKID: "ctl00$mainContent$grid",
    __CALLBACKPARAM: `c0:KV|2;[];${parameter};`,
  };
}

describe("a POST", () => {
  it("gets the second page from row 51", async () => {
    const postForm = await openForm(LIST_URL);
    const reply = await postForm(createPagerFields("GB|20;12|PAGERONCLICK3|PN1"));
    expect(/Rk \d+/.exec(reply)?.[0]).toBe("Rk 51");
  });

  it("is refused without the cookies", async () => {
    const postForm = await openForm(LIST_URL);
    expect(await postForm({}, "")).toContain("Invalid viewstate");
  });

  it("is refused with a wrong hidden field", async () => {
    const postForm = await openForm(LIST_URL);
    expect(await postForm({ __EVENTVALIDATION: "other" })).toContain("Invalid viewstate");
  });

  it("is refused with a wrong length prefix", async () => {
    const postForm = await openForm(LIST_URL);
    expect(await postForm(createPagerFields("GB|20;12|PAGERONCLICK3|PN10"))).toContain("'error'");
  });
});

describe("a fault", () => {
  it("affects only `times` requests", async () => {
    site.addFault({ kind: "server-error", times: 1 });
    const responses = [await site.fetch(LIST_URL), await site.fetch(LIST_URL)];
    expect(responses.map(({ status }) => status)).toEqual([500, 200]);
  });

  it("affects only the requests that `when` selects", async () => {
    site.addFault({ kind: "server-error", when: ({ eventId }) => eventId === 2 });
    const responses = [await site.fetch(`${EVENT_URL}1`), await site.fetch(`${EVENT_URL}2`)];
    expect(responses.map(({ status }) => status)).toEqual([200, 500]);
  });

  it.each(["maintenance", "changed-markup"] as const)(
    "%s answers 200 with no grid",
    async (kind) => {
      site.addFault({ kind });
      const response = await site.fetch(LIST_URL);
      expect(response.status).toBe(200);
      expect(await response.text()).not.toContain("DXMainTable");
    },
  );

  it("rate-limit answers 429 with Retry-After", async () => {
    site.addFault({ kind: "rate-limit", retryAfterSeconds: 7 });
    const { status, headers } = await site.fetch(LIST_URL);
    expect([status, headers.get("Retry-After")]).toEqual([429, "7"]);
  });

  it("short-list omits a row", async () => {
    site.addFault({ kind: "short-list" });
    const postForm = await openForm(LIST_URL);
    const page = await postForm({ mainContent_cmbRating_VI: MEN_O_CODE });
    expect(page.match(/DXDataRow/g)).toHaveLength(49);
  });

  it("hang gives no answer until the request is aborted", async () => {
    site.addFault({ kind: "hang" });
    const request = site.fetch(LIST_URL, { signal: AbortSignal.timeout(20) });
    await expect(request).rejects.toMatchObject({ name: "TimeoutError" });
  });

  it("stale-cookies lasts until the client opens the page again", async () => {
    const postStaleForm = await openForm(LIST_URL);
    site.addFault({ kind: "stale-cookies", times: 1 });
    await postStaleForm();
    expect(await postStaleForm()).toContain("Invalid viewstate");
    const postFreshForm = await openForm(LIST_URL);
    expect(await postFreshForm()).toContain("DXMainTable");
  });

  it("wrong-category answers for another category", async () => {
    const [{ id, categories }] = site.world.events;
    const code = String(categories[0].code);
    site.addFault({ kind: "wrong-category" });
    const postForm = await openForm(EVENT_URL + id);
    const reply = await postForm({ __CALLBACKID: "ctl00$ctl00$MainContent$MainContent$cbInfo" });
    expect(reply).toMatch(new RegExp(`'parameter':'(?!${code}')\\d+'`));
  });
});
