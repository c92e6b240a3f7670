import { Section, SegmentedTabs } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/screen";
import { ScreenScroll } from "@/components/screen-scroll";
import { LANGUAGE_CHOICES, THEME_CHOICES, usePrefs, useRecordActions } from "@/lib/records";
import { BackupSection } from "./backup-section";
import { DataSourceSection } from "./data-source-section";
import { SavedDataSection } from "./saved-data-section";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const prefs = usePrefs();
  const { updatePrefs } = useRecordActions();
  return (
    <Screen title={t("title")}>
      <ScreenScroll>
        <Section title={t("theme.title")}>
          <SegmentedTabs
            label={t("theme.title")}
            options={THEME_CHOICES.map((value) => ({ value, label: t(`theme.${value}`) }))}
            value={prefs.theme}
            onChange={(theme) => updatePrefs({ theme })}
          />
        </Section>
        <Section title={t("language.title")}>
          <SegmentedTabs
            label={t("language.title")}
            options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`language.${value}`) }))}
            value={prefs.language}
            onChange={(language) => updatePrefs({ language })}
          />
        </Section>
        <SavedDataSection />
        <BackupSection />
        <DataSourceSection />
      </ScreenScroll>
    </Screen>
  );
}
