import { Button, EmptyState } from "@set-a-set/ui";
import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function NoFollows(): ReactNode {
  const { t } = useTranslation("follows", { keyPrefix: "empty" });
  return (
    <EmptyState icon={Star} title={t("title")} description={t("description")}>
      <Button
        variant="primary"
        icon={Search}
        label={t("action")}
        onPress={() => router.navigate("/search")}
      />
    </EmptyState>
  );
}
