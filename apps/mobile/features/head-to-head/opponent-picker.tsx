import type { AthleteRow } from "@set-a-set/domain";
import { YStack } from "@set-a-set/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AthletePicker } from "@/features/search/athlete-picker";
import { getHeadToHeadHref } from "@/lib/routing/hrefs";

interface OpponentPickerProps {
  athleteId: string;
  hasOpponent: boolean;
  /** Shown until something is typed. */
  children: ReactNode;
}

export function OpponentPicker({
  athleteId,
  hasOpponent,
  children,
}: OpponentPickerProps): ReactNode {
  const { t } = useTranslation("headToHead");

  function handlePick(opponent: AthleteRow): void {
    // Back leads to the past opponents, however many opponents were tried after them.
    if (hasOpponent) router.setParams({ opponent: opponent.id });
    else router.push(getHeadToHeadHref(athleteId, opponent.id));
  }

  return (
    <AthletePicker
      label={t(hasOpponent ? "searchAnother" : "search")}
      excludedIds={[athleteId]}
      onPick={handlePick}
    >
      <YStack gap="$5">{children}</YStack>
    </AthletePicker>
  );
}
