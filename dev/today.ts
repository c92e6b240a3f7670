import type { CalendarDay } from "@set-a-set/domain";

/** Returns today's date in São Paulo, where the federation's weeks start. */
export function getToday(): CalendarDay {
  return new Date().toLocaleDateString("sv", { timeZone: "America/Sao_Paulo" });
}
