import { addCalendarDays, type CalendarDay } from "@set-a-set/domain";
import type { ImportRecord } from "../import/records";
import { createRecordSchema } from "./record-schema";

/** Returns `record` with its text normalized, or the rejection that replaces it. */
export type RecordValidator = (record: ImportRecord) => ImportRecord;

export function createRecordValidator(today: CalendarDay): RecordValidator {
  // East of São Paulo, the operator's own date may be one day ahead.
  const schema = createRecordSchema(addCalendarDays(today, 1));
  return (record) => {
    const result = schema.safeParse(record);
    if (result.success) return result.data;
    const causes = new Set(result.error.issues.map((issue) => issue.message));
    return { kind: "rejection", location: record.location, cause: [...causes].join("; ") };
  };
}
