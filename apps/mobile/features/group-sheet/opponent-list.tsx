import type { AthleteRow } from "@set-a-set/domain";
import { CardsSkeleton, RowsCard, Text, XStack, YStack } from "@set-a-set/ui";
import type { ReactNode, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DeferredSequence } from "@/components/deferred-sequence";
import { MissingAthleteRow } from "@/components/missing-athlete-row";
import { RemoveAthleteButton } from "@/components/remove-athlete-button";
import type { ScreenScrollHandle } from "@/components/screen-scroll";
import { EventLevelChip } from "@/features/matchup/event-level-chip";
import { useAthleteLookups, type AthleteLookup } from "@/lib/athletes/use-athlete-lookups";
import { MAX_GROUP_OPPONENT_COUNT, useRecordActions } from "@/lib/records";
import { GroupSummary } from "./group-summary";
import { OpponentCard } from "./opponent-card";
import { useCardScroll } from "./use-card-scroll";
import { useOpponentIds } from "./use-opponent-ids";

const CARD_HEIGHT = 480;

interface OpponentListProps {
  me: AthleteRow;
  scrollView: RefObject<ScreenScrollHandle | null>;
}

export function OpponentList({ me, scrollView }: OpponentListProps): ReactNode {
  const { t } = useTranslation(["groupSheet", "matchup"]);
  const opponentIds = useOpponentIds();
  const lookups = useAthleteLookups(opponentIds);
  const { updateGroupSheet } = useRecordActions();
  const { scrollToCard, registerCard, handleCardLayout } = useCardScroll(scrollView);

  function renderCard(lookup: AthleteLookup): ReactNode {
    const athlete = lookup.data ?? { id: lookup.id, name: null };
    const removeButton = (
      <RemoveAthleteButton
        athlete={athlete}
        onPress={() =>
          updateGroupSheet({ opponentIds: opponentIds.filter((id) => id !== lookup.id) })
        }
      />
    );
    if (lookup.status === "ready") {
      return <OpponentCard me={me} opponent={lookup.data} action={removeButton} />;
    }
    return (
      <RowsCard>
        <MissingAthleteRow athlete={athlete} status={lookup.status} action={removeButton} />
      </RowsCard>
    );
  }

  return (
    <YStack gap="$3">
      <GroupSummary
        me={me}
        opponents={lookups.flatMap(({ data }) => data ?? [])}
        onSelect={scrollToCard}
      />
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" gap="$2">
        <Text variant="small" strong>
          {t("matchup:eventLevel.label")}
        </Text>
        <EventLevelChip />
      </XStack>
      <DeferredSequence fallback={<CardsSkeleton heights={[CARD_HEIGHT]} />}>
        {lookups.map((lookup) => (
          <View
            key={lookup.id}
            collapsable={false}
            onLayout={handleCardLayout}
            ref={(card) => registerCard(lookup.id, card)}
          >
            {renderCard(lookup)}
          </View>
        ))}
      </DeferredSequence>
      {lookups.length === MAX_GROUP_OPPONENT_COUNT && (
        <Text variant="caption" muted>
          {t("full", { limit: MAX_GROUP_OPPONENT_COUNT })}
        </Text>
      )}
      <Text variant="caption" muted>
        {t("matchup:estimate.notice")}
      </Text>
    </YStack>
  );
}
