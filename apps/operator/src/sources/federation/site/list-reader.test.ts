import fc from "fast-check";
import { expect, test } from "vitest";
import {
  renderCallbackReply,
  renderListPage,
  renderListRow,
  renderListTable,
} from "../test/markup";
import { createTestClient } from "../test/test-client";
import { formatGridCommand } from "./callback-fields";
import { RATING_ENDPOINT, RATING_LISTS } from "./list-definitions";
import { ListReader } from "./list-reader";

const PAGE_SIZE = 2;
const IDS = [1, 2, 3, 4, 5];

type Page = { ids: number[]; itemCount: number; selectedCode?: number };

function slicePage(ids: number[], pageIndex: number): Page {
  return {
    ids: ids.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
    itemCount: ids.length,
  };
}

/** `getPage` answers each POST; a string is sent as it is. */
function createReader(getPage: (pageIndex: number, postIndex: number) => Page | string) {
  const pageIndexes: number[] = [];
  const { client } = createTestClient(({ method, form }) => {
    if (method === "GET") return renderListPage(renderListTable([]));
    const pageIndex = Number(/PN(\d+)/.exec(form.get("__CALLBACKPARAM") ?? "")?.[1] ?? 0);
    const page = getPage(pageIndex, pageIndexes.length);
    pageIndexes.push(pageIndex);
    if (typeof page === "string") return page;
    const html = renderListTable(
      page.ids.map((id) => renderListRow({ id })),
      page.itemCount,
    );
    return pageIndex === 0
      ? renderListPage(html, page.selectedCode)
      : renderCallbackReply({ result: { html } });
  });
  const readIds = async () => {
    const rows = await new ListReader(client, RATING_ENDPOINT).readRows(RATING_LISTS[0]!);
    return rows.map((row) => row.athleteId);
  };
  return { readIds, pageIndexes };
}

test("reads a list of any length, and no page past its end", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.integer({ min: 1, max: 99_999 }), { maxLength: 25 }),
      async (ids) => {
        const { readIds, pageIndexes } = createReader((pageIndex) => slicePage(ids, pageIndex));
        expect(await readIds()).toEqual(ids);
        expect(pageIndexes).toHaveLength(Math.max(1, Math.ceil(ids.length / PAGE_SIZE)));
      },
    ),
    { numRuns: 25 },
  );
});

test("computes the length prefixes of a pager command", () => {
  expect(formatGridCommand("PAGERONCLICK", "PN100")).toBe("KV|2;[];GB|22;12|PAGERONCLICK5|PN100;");
});

test("repeats only the failed request after a transient error", async () => {
  const { readIds, pageIndexes } = createReader((pageIndex, postIndex) =>
    postIndex === 2 ? "Object reference not set" : slicePage(IDS, pageIndex),
  );
  expect(await readIds()).toEqual(IDS);
  expect(pageIndexes).toEqual([0, 1, 2, 2]);
});

test("continues at the same page after the session expires", async () => {
  const { readIds, pageIndexes } = createReader((pageIndex, postIndex) =>
    [2, 3].includes(postIndex) ? "Invalid viewstate" : slicePage(IDS, pageIndex),
  );
  expect(await readIds()).toEqual(IDS);
  expect(pageIndexes).toEqual([0, 1, 2, 2, 0, 2]);
});

test.each([
  ["gains a row", [9, 1, 2, 3, 4, 5]],
  ["loses a row", [2, 3, 4, 5]],
  ["changes its order", [1, 3, 2, 4, 5]],
])("starts again when the list %s between pages", async (_, updatedIds) => {
  const { readIds } = createReader((pageIndex, postIndex) =>
    slicePage(postIndex === 0 ? IDS : updatedIds, pageIndex),
  );
  expect(await readIds()).toEqual(updatedIds);
});

test.each<[string, (pageIndex: number) => Page | string]>([
  ["page 2: 2 of 2 rows repeat an athlete", () => slicePage(IDS, 0)],
  [
    "page 3: list has 5 rows, but its itemCount is 6",
    (index) => ({ ...slicePage(IDS, index), itemCount: 6 }),
  ],
  [
    "page 2: list has 4 rows, but its itemCount is 3",
    (index) => ({ ...slicePage(IDS, index), itemCount: 3 }),
  ],
  ["page 1: list has 0 rows, but its itemCount is 5", () => ({ ids: [], itemCount: 5 })],
  ["page 1: reply is for list 44, expected 43", () => ({ ...slicePage(IDS, 0), selectedCode: 44 })],
  [
    "page 2: reply is not a callback result",
    (index) => (index === 0 ? slicePage(IDS, 0) : "Em manutenção"),
  ],
])("fails with %j", async (expectedCause, getPage) => {
  await expect(createReader(getPage).readIds()).rejects.toThrow(`Rating A (men), ${expectedCause}`);
});
