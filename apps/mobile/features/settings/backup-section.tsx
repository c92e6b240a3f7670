import { ActionCard, Card, Section, Text } from "@set-a-set/ui";
import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MAX_FOLLOW_COUNT, useFollows, useNotes } from "@/lib/records";
import { useBackup, type BackupResult } from "./use-backup";

function useRecordSummary(): (followCount: number, noteCount: number) => string {
  const { t } = useTranslation("settings");
  return (followCount, noteCount) =>
    t("backup.summary", {
      follows: t("backup.followCount", { count: followCount }),
      notes: t("backup.noteCount", { count: noteCount }),
    });
}

function ResultMessage({ result }: { result: BackupResult }): ReactNode {
  const { t } = useTranslation("settings");
  const formatSummary = useRecordSummary();
  if (result.status !== "restored") {
    return (
      <Card role="alert" borderColor="$loss">
        <Text variant="small" strong color="$loss">
          {t(`backup.errors.${result.status}`)}
        </Text>
      </Card>
    );
  }
  return (
    <Card role="alert" borderColor="$win" gap="$1">
      <Text variant="small" strong color="$win">
        {t("backup.restored", { summary: formatSummary(result.followCount, result.noteCount) })}
      </Text>
      {result.skippedFollowCount > 0 && (
        <Text variant="small">
          {t("backup.skippedFollows", {
            count: result.skippedFollowCount,
            limit: MAX_FOLLOW_COUNT,
          })}
        </Text>
      )}
    </Card>
  );
}

export function BackupSection(): ReactNode {
  const { t } = useTranslation("settings");
  const formatSummary = useRecordSummary();
  const followCount = useFollows().length;
  const noteCount = useNotes().length;
  const { result, exportBackup, restoreBackup } = useBackup();
  return (
    <Section title={t("backup.title")}>
      <Text variant="small" muted>
        {t("backup.description")}
      </Text>
      <ActionCard
        icon={FileDown}
        title={t("backup.export")}
        description={formatSummary(followCount, noteCount)}
        onPress={exportBackup}
      />
      <ActionCard
        icon={FileUp}
        title={t("backup.restore")}
        description={t("backup.restoreDescription")}
        onPress={restoreBackup}
      />
      {result && <ResultMessage result={result} />}
    </Section>
  );
}
