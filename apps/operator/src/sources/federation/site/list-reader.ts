import {
  parseFirstListPage,
  parseLaterListPage,
  parseListForm,
  type FirstListPage,
  type LaterListPage,
  type ListForm,
  type ListRow,
} from "../parsers/list-page";
import type { FormFields } from "../parsers/markup";
import { SiteError, UnexpectedReplyError, withErrorLocation } from "../site-error";
import { createCallbackFields, formatGridCommand } from "./callback-fields";
import type { ListDefinition, ListEndpoint } from "./list-definitions";
import type { SiteClient } from "./site-client";

const CONTROL_PREFIX = "ctl00$mainContent$";
const GRID_CONTROL = `${CONTROL_PREFIX}grid`;

/** The pages of a list contradict each other, so the list must be read again from its start. */
class InconsistentListError extends SiteError {}

function createComboBoxFields(comboBox: string, value: string): FormFields {
  const control = CONTROL_PREFIX + comboBox;
  return {
    [control]: value,
    [`${control}$L`]: value,
    [`${control}$State`]: JSON.stringify({ rawValue: value }),
    [`mainContent_${comboBox}_VI`]: value,
  };
}

function formatPageLocation(list: ListDefinition, pageIndex: number): string {
  return `${list.label}, page ${pageIndex + 1}`;
}

/** Returns why `page` cannot follow `previousRows`, or null if it can. */
function findPageError(
  firstPage: FirstListPage,
  previousRows: ReadonlyMap<number, ListRow>,
  page: LaterListPage,
): string | null {
  const { totalRowCount } = firstPage;
  if (page.totalRowCount !== null && page.totalRowCount !== totalRowCount) {
    return `itemCount changed from ${totalRowCount} to ${page.totalRowCount}`;
  }
  const rowCount = previousRows.size + page.rows.length;
  const isFullPage = page.rows.length > 0 && page.rows.length === firstPage.rows.length;
  if (rowCount > totalRowCount || (rowCount < totalRowCount && !isFullPage)) {
    return `list has ${rowCount} rows, but its itemCount is ${totalRowCount}`;
  }
  const newIds = new Set(
    page.rows.map((row) => row.athleteId).filter((id) => !previousRows.has(id)),
  );
  const repeatedCount = page.rows.length - newIds.size;
  return repeatedCount > 0
    ? `${repeatedCount} of ${page.rows.length} rows repeat an athlete`
    : null;
}

/** Reads the lists of one endpoint, reusing its form until the session is renewed. */
export class ListReader {
  private initialForm: ListForm | null = null;
  private selection: { code: number; form: ListForm } | null = null;

  constructor(
    private readonly client: SiteClient,
    private readonly endpoint: ListEndpoint,
  ) {}

  /** Returns every row of `list`, or throws a `SiteError` that names the page and the cause. */
  readRows(list: ListDefinition, onProgress?: (rowCount: number) => void): Promise<ListRow[]> {
    return this.client.retryOnError(InconsistentListError, async () => {
      const firstPage = await this.readFirstPage(list);
      const rows = new Map<number, ListRow>();
      for (let pageIndex = 0; pageIndex === 0 || rows.size < firstPage.totalRowCount; pageIndex++) {
        const page = pageIndex === 0 ? firstPage : await this.readLaterPage(list, pageIndex);
        const error = findPageError(firstPage, rows, page);
        if (error)
          throw new InconsistentListError(`${formatPageLocation(list, pageIndex)}: ${error}`);
        for (const row of page.rows) rows.set(row.athleteId, row);
        onProgress?.(rows.size);
      }
      return [...rows.values()];
    });
  }

  readFirstPage(list: ListDefinition): Promise<FirstListPage> {
    return this.retryPage(list, 0, () => this.selectList(list.code));
  }

  readLaterPage(list: ListDefinition, pageIndex: number): Promise<LaterListPage> {
    const { code } = list;
    return this.retryPage(list, pageIndex, async () => {
      const { form } = this.selection?.code === code ? this.selection : await this.selectList(code);
      const command = formatGridCommand("PAGERONCLICK", `PN${pageIndex}`);
      return parseLaterListPage(
        await this.postForm(form, code, createCallbackFields(GRID_CONTROL, command)),
      );
    });
  }

  private retryPage<Page>(
    list: ListDefinition,
    pageIndex: number,
    readPage: () => Promise<Page>,
  ): Promise<Page> {
    return withErrorLocation(formatPageLocation(list, pageIndex), () =>
      this.client.retryUnexpectedReply((isNewSession) => {
        if (isNewSession) {
          this.initialForm = null;
          this.selection = null;
        }
        return readPage();
      }),
    );
  }

  private async selectList(code: number): Promise<FirstListPage> {
    const { comboBox } = this.endpoint;
    this.initialForm ??= parseListForm(await this.client.fetchText(this.endpoint));
    const html = await this.postForm(this.initialForm, code, {
      __EVENTTARGET: CONTROL_PREFIX + comboBox,
    });
    const page = parseFirstListPage(html, comboBox);
    if (page.selectedCode !== null && page.selectedCode !== code) {
      throw new UnexpectedReplyError(`reply is for list ${page.selectedCode}, expected ${code}`);
    }
    this.selection = { code, form: page.form };
    return page;
  }

  private postForm(listForm: ListForm, code: number, actionFields: FormFields): Promise<string> {
    const { hiddenFields, callbackState, year } = listForm;
    const gridState = {
      keys: [],
      callbackState,
      groupLevelState: {},
      selection: "",
      toolbar: null,
    };
    const form = {
      ...hiddenFields,
      ...createComboBoxFields(this.endpoint.comboBox, String(code)),
      ...createComboBoxFields("cmbAno", year),
      ...createComboBoxFields("cmbRegiao", "Brasil"),
      ...createComboBoxFields("cmbAtleta", ""),
      [GRID_CONTROL]: JSON.stringify(gridState),
      ...actionFields,
    };
    return this.client.fetchText({ ...this.endpoint, form });
  }
}
