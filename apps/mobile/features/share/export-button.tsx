import { splitWords, type AthleteHistory } from "@set-a-set/domain";
import { IconButton, showToast } from "@set-a-set/ui";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { saveTextFile } from "@/lib/files/save-text-file";

/** Exports the whole of `history`, whatever the screen's filters. */
export function ExportButton({ history }: { history: AthleteHistory }): ReactNode {
  const { t } = useTranslation("matches");
  if (history.matches.length === 0) return null;

  async function exportMatches(): Promise<void> {
    try {
      const { createMatchesCsv } = await import("./matches-csv");
      await saveTextFile({
        fileName: t("export.fileName", { athlete: splitWords(history.athlete.name).join("-") }),
        mimeType: "text/csv",
        text: createMatchesCsv(history, t),
      });
    } catch {
      showToast(t("export.failed"));
    }
  }

  return (
    <IconButton icon={Download} label={t("export.action")} onPress={() => void exportMatches()} />
  );
}
