import { IconButton } from "@set-a-set/ui";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisplayName } from "@/lib/athletes/use-display-name";
import type { NamedAthlete } from "@/lib/records";

interface RemoveAthleteButtonProps {
  athlete: NamedAthlete;
  onPress: () => void;
}

export function RemoveAthleteButton({ athlete, onPress }: RemoveAthleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const name = useDisplayName(athlete);
  return (
    <IconButton icon={X} color="muted" label={t("athlete.remove", { name })} onPress={onPress} />
  );
}
