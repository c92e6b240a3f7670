import { collapseWhitespace, type CalendarDay } from "@set-a-set/domain";
import { z } from "zod";

const EARLIEST_DAY = "1950-01-01";
const MAX_TEXT_LENGTH = 300;
/** Control characters, zero-width marks and lone surrogates. */
const INVISIBLE_CHARACTERS = /[^\P{C}\s]/gu;

/** Printable Latin-1 words with single spaces: nearly all text, which needs no cleaning. */
const CLEAN_TEXT = /^[!-~ªºÀ-ÿ]+(?: [!-~ªºÀ-ÿ]+)*$/;

export function cleanText(text: string): string {
  if (CLEAN_TEXT.test(text)) return text;
  return collapseWhitespace(text.replace(INVISIBLE_CHARACTERS, "")).normalize("NFC");
}

export function createTextSchema(field: string, maxLength = MAX_TEXT_LENGTH): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .max(maxLength, `${field} is longer than ${maxLength} characters`);
}

export function createRequiredTextSchema(field: string): z.ZodString {
  return createTextSchema(field).min(1, `${field} is empty`);
}

export function createIntegerSchema(field: string, min: number, max: number): z.ZodInt {
  const error = ({ input }: { input?: unknown }): string =>
    `${field} must be an integer from ${min} to ${max}, received ${String(input)}`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}

export function createDaySchema(field: string, latestDay: CalendarDay): z.ZodType<CalendarDay> {
  return z.iso
    .date({ error: ({ input }) => `${field} ${String(input)} is not a calendar day` })
    .refine((day) => day >= EARLIEST_DAY && day <= latestDay, {
      error: ({ input }) => `${field} ${String(input)} is in the future or before ${EARLIEST_DAY}`,
    });
}
