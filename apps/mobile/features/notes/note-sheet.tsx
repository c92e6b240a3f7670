import { Button, Text, XStack, YStack } from "@set-a-set/ui";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenSheet } from "@/components/screen-sheet";
import { useDisplayName } from "@/lib/athletes/use-display-name";
import { useRecordActions, type NamedAthlete } from "@/lib/records";
import { NoteEditor } from "./note-editor";

interface NoteSheetProps {
  athlete: NamedAthlete;
  onClose: () => void;
}

export function NoteSheet({ athlete, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation(["notes", "common"]);
  const name = useDisplayName(athlete);
  const { saveNote } = useRecordActions();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function deleteNote(): void {
    saveNote(athlete, "");
    onClose();
  }

  return (
    <ScreenSheet title={name} onClose={onClose}>
      <YStack gap="$3" padding="$4" paddingTop={0}>
        <NoteEditor athlete={athlete} />
        {isConfirmingDelete ? (
          <XStack alignItems="center" justifyContent="flex-end" flexWrap="wrap" gap="$2">
            <Text role="alert" strong width="100%">
              {t("delete.question")}
            </Text>
            <Button
              label={t("common:actions.cancel")}
              onPress={() => setIsConfirmingDelete(false)}
            />
            <Button variant="primary" label={t("delete.confirm")} onPress={deleteNote} />
          </XStack>
        ) : (
          <XStack justifyContent="space-between" flexWrap="wrap" gap="$2">
            <Button
              variant="plain"
              icon={Trash}
              label={t("delete.action")}
              onPress={() => setIsConfirmingDelete(true)}
            />
            <Button variant="primary" label={t("common:actions.done")} onPress={onClose} />
          </XStack>
        )}
      </YStack>
    </ScreenSheet>
  );
}
