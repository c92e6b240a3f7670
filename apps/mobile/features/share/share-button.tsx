import { IconButton, showToast } from "@set-a-set/ui";
import Share from "lucide-react-native/icons/share";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { shareLink } from "./share-link";
import type { SharedLink } from "./shared-link";

export function ShareButton(link: SharedLink): ReactNode {
  const { t } = useTranslation("share");

  async function handlePress(): Promise<void> {
    try {
      if ((await shareLink(link)) === "copied") showToast(t("copied"));
    } catch {
      showToast(t("failed"));
    }
  }

  return (
    <IconButton
      icon={Platform.OS === "ios" ? Share : Share2}
      label={t("action")}
      onPress={() => void handlePress()}
    />
  );
}
