import { Sheet, type SheetProps } from "@set-a-set/ui";
import { useNavigation } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** A sheet that closes when its screen loses focus, as with a browser's Back. */
export function ScreenSheet({ onClose, ...props }: Omit<SheetProps, "closeLabel">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);
  return <Sheet closeLabel={t("actions.close")} onClose={onClose} {...props} />;
}
