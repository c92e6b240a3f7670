import { YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { ScreenScroll } from "@/components/screen-scroll";
import { AthleteLink } from "@/features/profile/athlete-link";
import { useAthleteParams } from "@/features/profile/use-athlete-params";
import { useAthleteProfile } from "@/features/profile/use-athlete-profile";
import { ShareButton } from "@/features/share/share-button";
import { getHeadToHeadHref } from "@/lib/routing/hrefs";
import { Meetings } from "./meetings";
import { OpponentPicker } from "./opponent-picker";
import { PastOpponents } from "./past-opponents";

export function HeadToHeadScreen(): ReactNode {
  const { t } = useTranslation("headToHead");
  const { id, opponent: opponentParam } = useAthleteParams();
  const opponentId = opponentParam === id ? undefined : opponentParam;
  const { history, athlete } = useAthleteProfile(id);
  const opponent = useAthleteProfile(opponentId).athlete;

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
          <YStack gap="$3">
            {athlete && !opponentId && <AthleteLink athlete={athlete} />}
            <OpponentPicker athleteId={id} hasOpponent={opponentId !== undefined}>
              {opponentId ? (
                <Meetings key={opponentId} athleteId={id} opponentId={opponentId} />
              ) : (
                <ResourceView resource={history}>
                  {(data) => <PastOpponents history={data} />}
                </ResourceView>
              )}
            </OpponentPicker>
          </YStack>
        ) : (
          <ResourceView resource={history}>{() => null}</ResourceView>
        )}
      </ScreenScroll>
    </Screen>
  );
}
