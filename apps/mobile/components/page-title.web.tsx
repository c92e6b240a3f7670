import { useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "@/lib/language/formatters";
import type { PageTitleProps } from "./page-title";

export function PageTitle({ title }: PageTitleProps): ReactNode {
  const appName = useTranslation().t("appName");
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) document.title = joinDetails(title !== appName && title, appName);
  }, [isFocused, title, appName]);
  return null;
}
