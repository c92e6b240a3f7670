import type { MatchResult } from "@set-a-set/domain";
import { Badge, LabelledGroup } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** Shows `results`, newest first, as a strip of W and L marks. */
export function FormStrip({ results }: { results: readonly MatchResult[] }): ReactNode {
  const { t } = useTranslation();
  if (results.length === 0) return null;
  const names = results.map((result) => t(`result.name.${result}`)).join(", ");
  return (
    <LabelledGroup
      label={t("result.newestFirst", { results: names })}
      flexDirection="row"
      flexWrap="wrap"
      flexShrink={1}
      gap={3}
    >
      {results.map((result, index) => (
        <Badge
          key={index}
          variant="caption"
          fontWeight="700"
          tone={result === "W" ? "win" : "loss"}
          minWidth={22}
          paddingHorizontal={0}
        >
          {t(`result.${result}`)}
        </Badge>
      ))}
    </LabelledGroup>
  );
}
