import { Text, type TextProps } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** Shows `change` as "▲ 12", "▼ 8" or "0", and null as "new". */
export function ChangeIndicator({
  change,
  ...props
}: TextProps & { change: number | null }): ReactNode {
  const { t } = useTranslation();
  if (!change) {
    return (
      <Text variant="caption" strong muted {...props}>
        {change ?? t("change.new")}
      </Text>
    );
  }
  const amount = Math.abs(change);
  const isRise = change > 0;
  return (
    <Text
      variant="caption"
      strong
      numeric
      role="img"
      aria-label={t(isRise ? "change.up" : "change.down", { amount })}
      color={isRise ? "$win" : "$loss"}
      {...props}
    >
      {`${isRise ? "▲" : "▼"} ${amount}`}
    </Text>
  );
}
