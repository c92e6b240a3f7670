import type { AthleteRow } from "@set-a-set/domain";
import { YStack } from "@set-a-set/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { ScreenScroll } from "@/components/screen-scroll";
import { AthleteLink } from "@/features/profile/athlete-link";
import { useAthleteParams } from "@/features/profile/use-athlete-params";
import { useAthleteProfile } from "@/features/profile/use-athlete-profile";
import { AthletePicker } from "@/features/search/athlete-picker";
import { ShareButton } from "@/features/share/share-button";
import { getHeadToHeadHref } from "@/lib/routing/hrefs";
import { Meetings } from "./meetings";
import { PastOpponents } from "./past-opponents";

export function HeadToHeadScreen(): ReactNode {
  const { t } = useTranslation("headToHead");
  const { id, opponent: opponentParam } = useAthleteParams();
  const opponentId = opponentParam === id ? undefined : opponentParam;
  const { history, athlete } = useAthleteProfile(id);
  const opponent = useAthleteProfile(opponentId).athlete;

  function renderPicker(athleteId: string): ReactNode {
    function handlePick(picked: AthleteRow): void {
      // Back leads to the past opponents, however many opponents were tried after them.
      if (opponentId) router.setParams({ opponent: picked.id });
      else router.push(getHeadToHeadHref(athleteId, picked.id));
    }

    return (
      <YStack gap="$3">
        {athlete && !opponentId && <AthleteLink athlete={athlete} />}
        <AthletePicker
          label={t(opponentId ? "searchAnother" : "search")}
          excludedIds={[athleteId]}
          onPick={handlePick}
        >
          <YStack gap="$5">
            {opponentId ? (
              <Meetings key={opponentId} athleteId={athleteId} opponentId={opponentId} />
            ) : (
              <ResourceView resource={history}>
                {(data) => <PastOpponents history={data} />}
              </ResourceView>
            )}
          </YStack>
        </AthletePicker>
      </YStack>
    );
  }

  return (
    <Screen
      title={t("title")}
      actions={
        athlete &&
        opponent && (
          <ShareButton
            path={getHeadToHeadHref(athlete.id, opponent.id)}
            title={t("versus", { athlete: athlete.name, opponent: opponent.name })}
          />
        )
      }
    >
      <ScreenScroll>
        {id && history.status !== "not-found" ? (
          renderPicker(id)
        ) : (
          <ResourceView resource={history}>{() => null}</ResourceView>
        )}
      </ScreenScroll>
    </Screen>
  );
}
