import type { Resource } from "@set-a-set/api-client";
import type { AthleteHistory } from "@set-a-set/domain";
import { Text, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MeButton } from "@/features/me/me-button";
import { NoteEditor } from "@/features/notes/note-editor";
import { useMe, type NamedAthlete } from "@/lib/records";
import { AbsoluteRankings } from "./absolute-rankings";
import { LastCompetition } from "./last-competition";

interface ProfileDetailsProps {
  athlete: NamedAthlete;
  history: Resource<AthleteHistory>;
}

/** The part of a profile under the graph. The note keeps its focus when `history` arrives. */
export function ProfileDetails({ athlete, history }: ProfileDetailsProps): ReactNode {
  const { t } = useTranslation("profile");
  const me = useMe();
  // Until someone is marked as "me", the button is in the screen's header.
  const canChangeMe =
    me !== null && (me.athleteId === athlete.id || history.status !== "not-found");
  return (
    <YStack gap="$5" paddingTop="$3">
      <NoteEditor athlete={athlete} />
      {history.data && (
        <>
          <LastCompetition history={history.data} />
          <AbsoluteRankings entries={history.data.absoluteRankings} />
        </>
      )}
      <YStack alignItems="center">
        {canChangeMe && <MeButton athlete={athlete} />}
        <Text variant="caption" muted>
          {t("federationNumber", { id: athlete.id })}
        </Text>
      </YStack>
    </YStack>
  );
}
