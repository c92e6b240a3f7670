import { useColors } from "@set-a-set/ui";
import Head from "expo-router/head";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "@/lib/language/formatters";
import type { PageHeadProps } from "./page-head";

export function PageHead({ title }: PageHeadProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { background } = useColors();
  const appName = t("appName");
  return (
    <Head>
      <html lang={i18n.language} />
      <title>{joinDetails(title !== appName && title, appName)}</title>
      <meta name="theme-color" content={background} />
    </Head>
  );
}
