import { Text, TextArea, XStack, YStack } from "@set-a-set/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisplayName } from "@/lib/athletes/use-display-name";
import {
  getNoteLengthLimit,
  MAX_NOTE_LENGTH,
  useNote,
  useRecordActions,
  useWriteFailure,
  type NamedAthlete,
} from "@/lib/records";

const LENGTH_WARNING_THRESHOLD = MAX_NOTE_LENGTH - 200;

/** Stores the note on every keystroke, so there is no draft to lose when the screen or app closes. */
export function NoteEditor({ athlete }: { athlete: NamedAthlete }): ReactNode {
  const { t } = useTranslation("notes", { keyPrefix: "editor" });
  const name = useDisplayName(athlete);
  const note = useNote(athlete.id);
  const { saveNote } = useRecordActions();
  const { hasWriteFailed } = useWriteFailure();
  // Whitespace alone is not stored, but the field must keep it while the user types.
  const [whitespace, setWhitespace] = useState("");
  const text = note?.text ?? whitespace;
  const writeStatus = hasWriteFailed ? "unsaved" : "saved";
  const status = note ? writeStatus : "private";

  function handleChangeText(nextText: string): void {
    setWhitespace(nextText.trim() === "" ? nextText : "");
    saveNote(athlete, nextText);
  }

  return (
    <YStack gap="$2">
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="$2">
        <Text variant="small" strong>
          {t("title")}
        </Text>
        <Text
          variant="caption"
          aria-live="polite"
          color={status === "unsaved" ? "$loss" : "$muted"}
        >
          {t(status)}
        </Text>
      </XStack>
      <TextArea
        label={t("field", { name })}
        placeholder={t("placeholder")}
        value={text}
        onChangeText={handleChangeText}
        maxLength={getNoteLengthLimit(text)}
      />
      {text.length >= LENGTH_WARNING_THRESHOLD && (
        <Text variant="caption" muted numeric textAlign="right">
          {t("length", { length: text.length, limit: MAX_NOTE_LENGTH })}
        </Text>
      )}
    </YStack>
  );
}
