import { IconButton, Text, XStack } from "@set-a-set/ui";
import { router, useNavigation } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export interface ScreenHeaderProps {
  title: string;
  /** Icon buttons shown at the end of the header. */
  actions?: ReactNode;
}

function navigateBack(): void {
  // A screen opened from a link has nothing under it in the stack.
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isTab = useNavigation().getState()?.type === "tab";
  return (
    <XStack minHeight={56} alignItems="center" paddingLeft={isTab ? "$4" : "$1"} paddingRight="$1">
      {!isTab && <IconButton icon={ArrowLeft} label={t("actions.back")} onPress={navigateBack} />}
      <Text
        variant={isTab ? "figure" : "heading"}
        role="heading"
        aria-level={1}
        flex={1}
        numberOfLines={2}
      >
        {title}
      </Text>
      {actions}
      {isTab && (
        <IconButton
          icon={Settings}
          label={t("actions.settings")}
          onPress={() => router.push("/settings")}
        />
      )}
    </XStack>
  );
}
