import { toLocalDate, type CalendarDay, type WinLossRecord } from "@set-a-set/domain";
import type { Language } from "@set-a-set/locales";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ptBR } from "date-fns/locale/pt-BR";

export interface Formatters {
  /** "Mar 10, 2025" */
  formatDay: (day: CalendarDay) => string;
  /** "Mar 10" */
  formatDayOfMonth: (day: CalendarDay) => string;
  /** "Mar" */
  formatMonth: (day: CalendarDay) => string;
  /** "March 2025" */
  formatMonthOfYear: (day: CalendarDay) => string;
  /** Formats an ISO timestamp or epoch milliseconds in the device's time zone. */
  formatDateTime: (instant: string | number) => string;
  /** "18,000". Ratings are shown without grouping and do not use it. */
  formatInteger: (value: number) => string;
  /** "81.8" */
  formatDecimal: (value: number) => string;
  /** "81.8 %", or a dash for null. */
  formatPercent: (value: number | null) => string;
}

const DATE_SETTINGS = {
  en: { locale: enUS, dayOfMonthPattern: "MMM d" },
  "pt-BR": { locale: ptBR, dayOfMonthPattern: "d MMM" },
};

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatters(language: Language): Formatters {
  const { locale, dayOfMonthPattern } = DATE_SETTINGS[language];
  const integer = new Intl.NumberFormat(language, { maximumFractionDigits: 0 });
  const decimal = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return {
    formatDay: (day) => format(toLocalDate(day), "PP", { locale }),
    formatDayOfMonth: (day) => format(toLocalDate(day), dayOfMonthPattern, { locale }),
    formatMonth: (day) => format(toLocalDate(day), "MMM", { locale }),
    formatMonthOfYear: (day) => capitalizeText(format(toLocalDate(day), "MMMM yyyy", { locale })),
    formatDateTime: (instant) => format(instant, "PPp", { locale }),
    formatInteger: (value) => integer.format(value),
    formatDecimal: (value) => decimal.format(value),
    formatPercent: (value) => (value === null ? "—" : `${decimal.format(value)} %`),
  };
}

/** "11–8" */
export function formatScore(left: number, right: number): string {
  return `${left}–${right}`;
}

/** "7–3" */
export function formatRecord({ wins, losses }: WinLossRecord): string {
  return formatScore(wins, losses);
}

/** "+12", "−8" or "0" */
export function formatSigned(value: number): string {
  if (value === 0) return "0";
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** Joins the parts that are present, so that a missing one leaves no stray separator. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
