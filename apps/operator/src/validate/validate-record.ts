import { addCalendarDays, type CalendarDay } from "@set-a-set/domain";
import { z } from "zod";
import type { ImportRecord, ProfileRecord, RejectionRecord } from "../import/records";
import { createRecordSchema, federationNumberSchema, matchIdSchema } from "./record-schema";

/** Returns what is valid of `record`, with its text normalized, and a rejection for the rest. */
export type RecordValidator = (record: ImportRecord) => ImportRecord[];

type Issues = readonly z.core.$ZodIssue[];

function rejectRecord(record: ImportRecord, issues: Issues): RejectionRecord {
  const messages = new Set(issues.map((issue) => issue.message));
  return {
    kind: "rejection",
    location: record.location,
    cause: [...messages].join("; "),
    listedAthleteId:
      record.kind === "athlete" ? federationNumberSchema.safeParse(record.id).data : undefined,
    matchId: record.kind === "match" ? matchIdSchema.safeParse(record.id).data : undefined,
  };
}

/** The path of an issue in a profile's row starts with its table and index, as in ["events", 3]. */
function isRowIssue({ path }: z.core.$ZodIssue): boolean {
  return typeof path[1] === "number";
}

function rejectProfileRows({ location }: ProfileRecord, issues: Issues): RejectionRecord[] {
  return issues.map(({ path: [table, index], message }) => ({
    kind: "rejection",
    location: `${location}, ${String(table)} row ${Number(index) + 1}`,
    cause: message,
  }));
}

function omitProfileRows(profile: ProfileRecord, issues: Issues): ProfileRecord {
  const isValidRow = (table: string, index: number): boolean =>
    !issues.some(({ path }) => path[0] === table && path[1] === index);
  return {
    ...profile,
    events: profile.events.filter((_, index) => isValidRow("events", index)),
    matches: profile.matches.filter((_, index) => isValidRow("matches", index)),
  };
}

export function createRecordValidator(today: CalendarDay): RecordValidator {
  // East of São Paulo, the operator's own date may be one day ahead.
  const schema = z.compile(createRecordSchema(addCalendarDays(today, 1)));
  return function validateRecord(record): ImportRecord[] {
    const result = schema.safeParse(record);
    if (result.success) return [result.data];
    const { issues } = result.error;
    if (record.kind !== "profile" || !issues.every(isRowIssue))
      return [rejectRecord(record, issues)];
    return [
      ...rejectProfileRows(record, issues),
      ...validateRecord(omitProfileRows(record, issues)),
    ];
  };
}
