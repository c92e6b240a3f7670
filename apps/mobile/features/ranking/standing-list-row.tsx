import type { StandingRow } from "@set-a-set/domain";
import { PositionBadge, YStack } from "@set-a-set/ui";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AthleteListRow } from "@/components/athlete-list-row";
import { ChangeIndicator } from "@/components/change-indicator";

interface StandingListRowProps {
  athlete: StandingRow;
  /** Set it when a filter makes the row's position differ from the national one. */
  showsNationalRank: boolean;
  showsMedal: boolean;
}

export const StandingListRow = memo(function StandingListRow({
  athlete,
  showsNationalRank,
  showsMedal,
}: StandingListRowProps): ReactNode {
  const { t } = useTranslation("ranking");
  const { position, nationalRank, weeklyChange } = athlete;
  const positionChange = athlete.positionChange ?? 0;
  return (
    <AthleteListRow
      athlete={athlete}
      detail={showsNationalRank ? t("nationalPosition", { position: nationalRank }) : undefined}
      caption={weeklyChange !== 0 && <ChangeIndicator change={weeklyChange} />}
      leading={
        <YStack minWidth={44} marginHorizontal={-4} alignItems="center">
          <PositionBadge position={position} showsMedal={showsMedal} />
          {positionChange !== 0 && (
            <ChangeIndicator
              change={positionChange}
              fontSize={11}
              aria-label={t(positionChange > 0 ? "movement.up" : "movement.down", {
                count: Math.abs(positionChange),
              })}
            />
          )}
        </YStack>
      }
    />
  );
});
