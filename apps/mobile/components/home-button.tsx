import { Button } from "@set-a-set/ui";
import { Link } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function HomeButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Link href="/" dismissTo asChild>
      <Button label={t("actions.goHome")} />
    </Link>
  );
}
