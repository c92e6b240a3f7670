import { useColors } from "@set-a-set/ui";
import { useLayoutEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** Gives the browser the app's language and the colour for its toolbar. */
export function DocumentHead(): ReactNode {
  const { language } = useTranslation().i18n;
  // A change of language lays out all text again, so it must precede the first measurement.
  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return <meta name="theme-color" content={useColors().background} />;
}
