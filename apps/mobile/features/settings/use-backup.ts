import { toCalendarDay } from "@set-a-set/domain";
import { useState } from "react";
import { pickTextFile } from "@/lib/files/pick-text-file";
import { saveTextFile } from "@/lib/files/save-text-file";
import { useRecordStore } from "@/lib/records";
import {
  MAX_BACKUP_BYTE_COUNT,
  mergeBackup,
  parseBackup,
  serializeBackup,
} from "@/lib/records/backup";
import { isFollowed } from "@/lib/records/record-changes";
import type { RecordStore } from "@/lib/records/record-store";

type BackupError =
  | "not-a-backup"
  | "newer-version"
  | "damaged"
  | "too-large"
  | "read-failed"
  | "write-failed"
  | "export-failed";

export type BackupResult =
  | { status: "restored"; followCount: number; noteCount: number; skippedFollowCount: number }
  | { status: BackupError };

interface BackupActions {
  /** How the last backup or restore ended, when there is something to tell. */
  result: BackupResult | null;
  exportBackup: () => void;
  restoreBackup: () => void;
}

async function restoreFromFile(store: RecordStore): Promise<BackupResult | null> {
  const file = await pickTextFile(MAX_BACKUP_BYTE_COUNT);
  if (file.status === "cancelled") return null;
  if (file.status === "too-large") return file;
  const parsed = parseBackup(file.text);
  if (parsed.status !== "valid") return parsed;

  const { follows, notes } = parsed.backup;
  await store.getState().applyChange((records) => mergeBackup(records, parsed.backup));
  const { records, hasWriteFailed } = store.getState();
  if (hasWriteFailed) return { status: "write-failed" };
  const followCount = follows.filter(({ athleteId }) => isFollowed(records, athleteId)).length;
  const skippedFollowCount = follows.length - followCount;
  return { status: "restored", followCount, noteCount: notes.length, skippedFollowCount };
}

export function useBackup(): BackupActions {
  const store = useRecordStore();
  const [result, setResult] = useState<BackupResult | null>(null);

  function exportBackup(): void {
    setResult(null);
    saveTextFile({
      fileName: `set-a-set-${toCalendarDay(new Date())}.json`,
      mimeType: "application/json",
      text: serializeBackup(store.getState().records),
    }).catch(() => setResult({ status: "export-failed" }));
  }

  function restoreBackup(): void {
    setResult(null);
    restoreFromFile(store).then(setResult, () => setResult({ status: "read-failed" }));
  }

  return { result, exportBackup, restoreBackup };
}
