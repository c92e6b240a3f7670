import { useTranslation } from "react-i18next";
import type { NamedAthlete } from "@/lib/records";

/** Returns the athlete's name, or their federation number when the name is not known. */
export function useDisplayName({ id, name }: NamedAthlete): string {
  const { t } = useTranslation();
  return name ?? t("athlete.numbered", { id });
}
