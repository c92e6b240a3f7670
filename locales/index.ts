import * as en from "./en";
import * as ptBR from "./pt-BR";

export type Translations = typeof en;

/** The type fails to check when a language lacks one of the English keys. */
export const TRANSLATIONS = { en, "pt-BR": ptBR } satisfies Record<string, Translations>;

export type Language = keyof typeof TRANSLATIONS;
