import { getSeason, toLocalDate, type CalendarDay, type EventLevel } from "@set-a-set/domain";
import type { City } from "./cities";

/** Names an event in the federation's style. */
export function formatEventName(level: EventLevel, host: City, startDate: CalendarDay): string {
  const season = getSeason(startDate);
  const stage = Math.floor(toLocalDate(startDate).getMonth() / 2) + 1;
  const venue = `${host.city.toUpperCase()}/${host.state}`;
  const names: Record<EventLevel, string> = {
    regional: `TMB REGIONAL - ABERTO DE ${venue} ${season}`,
    estadual: `TMB ESTADUAL - ${stage}ª ETAPA - ${venue} ${season}`,
    copaBrasilPrata: `COPA BRASIL PRATA - ${venue} ${season}`,
    copaBrasilOuro: `COPA BRASIL OURO - ${venue} ${season}`,
    seletiva: `SELETIVA NACIONAL - ${venue} ${season}`,
    brasileirao: `BRASILEIRÃO DE TÊNIS DE MESA - ${venue} ${season}`,
  };
  return names[level];
}
