import { Button, showToast } from "@set-a-set/ui";
import UserCheck from "lucide-react-native/icons/user-check";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HeaderChip } from "@/components/header-chip";
import { useMe, useRecordActions, type NamedAthlete } from "@/lib/records";

interface MeButtonProps {
  athlete: NamedAthlete;
  isInHeader?: boolean;
}

export function MeButton({ athlete, isInHeader }: MeButtonProps): ReactNode {
  const { t } = useTranslation("me");
  const isMe = useMe()?.athleteId === athlete.id;
  const { setMe } = useRecordActions();

  function handlePress(): void {
    setMe(isMe ? null : athlete);
    if (!isMe) showToast(t("confirmation"));
  }

  const props = {
    icon: isMe ? UserX : UserCheck,
    label: t(isMe ? "unset" : "set"),
    onPress: handlePress,
  };
  return isInHeader ? <HeaderChip {...props} /> : <Button variant="plain" {...props} />;
}
