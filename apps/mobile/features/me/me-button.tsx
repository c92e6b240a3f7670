import { Button, showToast } from "@set-a-set/ui";
import UserCheck from "lucide-react-native/icons/user-check";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe, useRecordActions, type NamedAthlete } from "@/lib/records";

export function MeButton({ athlete }: { athlete: NamedAthlete }): ReactNode {
  const { t } = useTranslation("me");
  const isMe = useMe()?.athleteId === athlete.id;
  const { setMe } = useRecordActions();

  function handlePress(): void {
    setMe(isMe ? null : athlete);
    if (!isMe) showToast(t("confirmation"));
  }

  return (
    <Button
      variant="plain"
      icon={isMe ? UserX : UserCheck}
      label={t(isMe ? "unset" : "set")}
      onPress={handlePress}
    />
  );
}
