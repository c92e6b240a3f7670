import { getSeason, type Competition } from "@set-a-set/domain";
import { joinDetails } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";

/** Returns the dates and the level of `competition`, such as "Nov 29 – Nov 30, 2025 · Estadual". */
export function useCompetitionDetails({ startDate, endDate, level }: Competition): string {
  const { formatDay, formatDayOfMonth } = useFormatters();
  if (startDate === endDate) return joinDetails(formatDay(endDate), level);
  const formatStart = getSeason(startDate) === getSeason(endDate) ? formatDayOfMonth : formatDay;
  return joinDetails(`${formatStart(startDate)} – ${formatDay(endDate)}`, level);
}
