import type { Database } from "@set-a-set/database";
import type { CalendarDay } from "@set-a-set/domain";
import type { ImportRecord, Rejection } from "./records";

export type SourceName = "federation" | "csv";

/** What is staged in one commit: a list with all its pages, an event, a profile or a file. */
export interface Unit {
  /** Such as "event:5246". Staging a key again replaces the earlier unit. */
  key: string;
  /** An array, or batches for a unit that is too large to hold in memory. */
  records: readonly ImportRecord[] | AsyncIterable<readonly ImportRecord[]>;
  /**
   * Lists describe one moment, so they are resumed only after a crash or Ctrl-C, and only within
   * the same week. Other units also outlive a failed run.
   */
  isList?: boolean;
  /** Any JSON value that the source needs on resume or in `publishState`. */
  state?: unknown;
}

export interface StagedUnit {
  key: string;
  state: unknown;
  stagedOn: CalendarDay;
}

export interface Progress {
  /** Such as "Profiles". The time left is estimated from the rate within one phase. */
  phase: string;
  completedCount: number;
  totalCount?: number;
}

export interface ImportContext {
  /** For reading the source's own state and the published tables. */
  database: Database;
  /** The day in São Paulo on which the run started. */
  today: CalendarDay;
  /** Aborted on Ctrl-C. */
  signal: AbortSignal;
  /** The units that earlier runs staged and did not publish, by key. This run publishes them. */
  resumedUnits: ReadonlyMap<string, StagedUnit>;
  /** Validates the records, reports the invalid ones and commits the others. */
  stageUnit: (unit: Unit) => Promise<void>;
  /** Returns the rating of every staged athlete by federation number, resumed lists included. */
  getStagedRatings: () => Promise<Map<number, number>>;
  /** Reports something that was skipped outside any unit, such as a faulty event. */
  reject: (rejection: Rejection) => Promise<void>;
  /** May be called often: the output is throttled. */
  reportProgress: (progress: Progress) => void;
  /** Adds `amount`, 1 by default, to a count in the run's report, such as "profile requests". */
  addCount: (name: string, amount?: number) => void;
}

export interface ImportSource {
  /** The federation must stage all its rating lists: athletes missing from them turn inactive. */
  name: SourceName;
  /** Stages everything to publish. An exception fails the run, and nothing is published. */
  stage: (context: ImportContext) => Promise<void>;
  /** Writes the source's own state inside the publishing transaction. */
  publishState?: (transaction: Database, units: readonly StagedUnit[]) => Promise<void>;
}
