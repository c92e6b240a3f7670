import { useWholeDivision } from "@set-a-set/api-client";
import type { Category, StandingsQuery } from "@set-a-set/domain";
import { Text } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MAX_OFFLINE_ATHLETE_COUNT, SaveForOffline } from "@/features/offline/save-for-offline";

interface SaveDivisionProps {
  filter: StandingsQuery & { category: Category };
  athleteCount: number;
}

function getHintKey({
  state,
  playedSince,
}: StandingsQuery): "pickState" | "pickPlayed" | "tooLarge" {
  if (!state) return "pickState";
  return playedSince ? "tooLarge" : "pickPlayed";
}

/** Saves every athlete of a division, loaded or not, or says how to make it small enough. */
export function SaveDivision({ filter, athleteCount }: SaveDivisionProps): ReactNode {
  const { t } = useTranslation("ranking");
  const limit = MAX_OFFLINE_ATHLETE_COUNT;
  const canSave = athleteCount > 0 && athleteCount <= limit;
  const division = useWholeDivision(canSave ? { ...filter, limit } : null);

  if (athleteCount > limit) {
    return (
      <Text variant="caption" muted textAlign="right" flexBasis={160} flexGrow={1}>
        {t(`division.save.${getHintKey(filter)}`, { limit })}
      </Text>
    );
  }
  return <SaveForOffline athleteIds={division.data?.athletes.map(({ id }) => id) ?? []} />;
}
