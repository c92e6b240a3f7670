import type { CalendarDay } from "@set-a-set/domain";
import type { ColumnType, Generated } from "kysely";

/** The part of a run that only the operator sees. */
export interface RunReportTable {
  sync_run_id: number;
  source: "federation" | "csv";
  error_detail: string | null;
  counts: ColumnType<Record<string, number>, string | undefined, string>;
  rejected_count: Generated<number>;
}

export interface RejectedRowTable {
  id: Generated<number>;
  sync_run_id: number;
  location: string;
  cause: string;
}

export interface StagedUnitTable {
  id: Generated<number>;
  key: string;
  is_list: boolean;
  state: ColumnType<unknown, string, never>;
  staged_on: CalendarDay;
}

/** The other import tables are used only in set-based SQL, so the query builder omits them. */
export interface ImportSchema {
  run_reports: RunReportTable;
  rejected_rows: RejectedRowTable;
  staged_units: StagedUnitTable;
}
