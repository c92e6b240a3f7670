import { useTranslation } from "react-i18next";
import { createFormatters, type Formatters } from "./formatters";

const ENGLISH = createFormatters("en");
const PORTUGUESE = createFormatters("pt-BR");

export function useFormatters(): Formatters {
  return useTranslation().i18n.language === "pt-BR" ? PORTUGUESE : ENGLISH;
}
