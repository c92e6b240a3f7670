import { shortenPersonName, type AthleteRow } from "@set-a-set/domain";
import { Button, CardsSkeleton, EmptyState } from "@set-a-set/ui";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { ScreenScroll, type ScreenScrollHandle } from "@/components/screen-scroll";
import { AthletePicker } from "@/features/search/athlete-picker";
import { useAthleteLookups } from "@/lib/athletes/use-athlete-lookups";
import { MAX_GROUP_OPPONENT_COUNT, useMe, useRecordActions } from "@/lib/records";
import { IdentityPicker } from "./identity-picker";
import { OpponentList } from "./opponent-list";
import { useOpponentIds } from "./use-opponent-ids";

export function GroupSheetScreen(): ReactNode {
  const { t } = useTranslation("groupSheet");
  const me = useMe();
  const [myLookup] = useAthleteLookups(me ? [me.athleteId] : []);
  const opponentIds = useOpponentIds();
  const { setMe, updateGroupSheet } = useRecordActions();
  const scrollView = useRef<ScreenScrollHandle>(null);
  const [clearedIds, setClearedIds] = useState<string[]>([]);
  // A sheet that is opened to be read must not raise the keyboard.
  const [wasOpenedEmpty] = useState(opponentIds.length === 0);
  const isEnteringGroup = wasOpenedEmpty || clearedIds.length > 0;

  function startNewGroup(): void {
    setClearedIds(opponentIds);
    updateGroupSheet({ opponentIds: [] });
  }

  function renderSheet(myRow: AthleteRow): ReactNode {
    const opponentList = <OpponentList me={myRow} scrollView={scrollView} />;
    if (opponentIds.length >= MAX_GROUP_OPPONENT_COUNT) return opponentList;
    return (
      <AthletePicker
        // A new group remounts the field, which focuses it.
        key={clearedIds.join()}
        label={t("addOpponent")}
        excludedIds={[myRow.id, ...opponentIds]}
        keepsFocus={isEnteringGroup}
        onPick={({ id }) => updateGroupSheet({ opponentIds: [...opponentIds, id] })}
      >
        {opponentIds.length > 0 ? (
          opponentList
        ) : (
          <EmptyState
            icon={ClipboardList}
            title={t("empty.title")}
            description={t("empty.description", { limit: MAX_GROUP_OPPONENT_COUNT })}
          >
            {clearedIds.length > 0 && (
              <Button
                label={t("restoreGroup")}
                onPress={() => updateGroupSheet({ opponentIds: clearedIds })}
              />
            )}
            <Button
              variant="plain"
              label={t("identity.change", { name: shortenPersonName(myRow.name) })}
              onPress={() => setMe(null)}
            />
          </EmptyState>
        )}
      </AthletePicker>
    );
  }

  return (
    <Screen
      title={t("title")}
      actions={
        myLookup?.status === "ready" &&
        opponentIds.length > 0 && (
          <Button
            variant="plain"
            paddingHorizontal="$3"
            label={t("newGroup")}
            onPress={startNewGroup}
          />
        )
      }
    >
      <ScreenScroll ref={scrollView}>
        {!myLookup || myLookup.status === "not-found" ? (
          <IdentityPicker />
        ) : (
          <ResourceView resource={myLookup} skeleton={<CardsSkeleton heights={[48, 260, 320]} />}>
            {renderSheet}
          </ResourceView>
        )}
      </ScreenScroll>
    </Screen>
  );
}
