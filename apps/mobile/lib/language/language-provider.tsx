import "./plural-rules";
import { TRANSLATIONS, type Language, type Translations } from "@set-a-set/locales";
import { useLocales } from "expo-localization";
import { createInstance, type i18n } from "i18next";
import { useMemo, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: Translations;
  }
}

function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: TRANSLATIONS,
    defaultNS: "common",
    initAsync: false,
    // React already renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
  return translator;
}

interface LanguageProviderProps {
  language: Language | "system";
  children: ReactNode;
}

export function LanguageProvider({ language, children }: LanguageProviderProps): ReactNode {
  const deviceLanguage = useLocales()[0].languageCode === "pt" ? "pt-BR" : "en";
  const resolvedLanguage = language === "system" ? deviceLanguage : language;
  const translator = useMemo(() => createTranslator(resolvedLanguage), [resolvedLanguage]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
