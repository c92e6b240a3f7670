import { Icon, LabelledGroup } from "@set-a-set/ui";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNote } from "@/lib/records";

/** Marks a row whose athlete has a note. */
export function NoteMark({ athleteId }: { athleteId: string }): ReactNode {
  const { t } = useTranslation();
  if (!useNote(athleteId)) return null;
  return (
    <LabelledGroup label={t("athlete.hasNote")}>
      <Icon icon={NotebookPen} color="accent" size={16} />
    </LabelledGroup>
  );
}
