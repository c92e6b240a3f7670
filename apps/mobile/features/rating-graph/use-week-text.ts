import type { RatedWeek, RatingSnapshot } from "@set-a-set/domain";
import { useTranslation } from "react-i18next";
import { formatSigned } from "@/lib/language/formatters";

interface WeekText {
  /** "1420, Down 12", for screen readers. */
  describeRating: (snapshot: Pick<RatingSnapshot, "rating" | "change">) => string;
  /** Says whether the published points add up to the week's change. */
  explainChange: (week: RatedWeek) => string;
}

export function useWeekText(): WeekText {
  const { t } = useTranslation(["graph", "common"]);
  return {
    describeRating: ({ rating, change }) => {
      if (!change) return String(rating);
      const amount = Math.abs(change);
      return `${rating}, ${t(change > 0 ? "common:change.up" : "common:change.down", { amount })}`;
    },
    explainChange: ({ explanation, matchPoints, change }) =>
      t(`explanation.${explanation}`, {
        points: formatSigned(matchPoints),
        change: formatSigned(change ?? 0),
      }),
  };
}
