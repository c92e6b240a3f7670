import { parseForm } from "@set-a-set/domain";
import { CardsSkeleton, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Deferred } from "@/components/deferred";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { ScreenScroll } from "@/components/screen-scroll";
import { FollowButton } from "@/features/follows/follow-button";
import { MeButton } from "@/features/me/me-button";
import { MyRecordCard } from "@/features/me/my-record-card";
import { ShareButton } from "@/features/share/share-button";
import { useMe } from "@/lib/records";
import { getAthleteHref } from "@/lib/routing/hrefs";
import { ProfileDetails } from "./profile-details";
import { ProfileHeader } from "./profile-header";
import { ProfileHistory } from "./profile-history";
import { RecordCard } from "./record-card";
import { useAthleteParams } from "./use-athlete-params";
import { useAthleteProfile } from "./use-athlete-profile";
import { useRecordedAthlete } from "./use-recorded-athlete";

const DIRECTORY_HEIGHTS = [212, 136];
const HISTORY_HEIGHTS = [66, 440];

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation("profile");
  const { id } = useAthleteParams();
  const me = useMe();
  const { history, athlete } = useAthleteProfile(id);
  const recordedAthlete = useRecordedAthlete(id);
  // The user's records stay editable when the athlete is withdrawn or cannot be loaded.
  const subject = athlete ?? recordedAthlete;
  const skeletonHeights = athlete ? HISTORY_HEIGHTS : [...DIRECTORY_HEIGHTS, ...HISTORY_HEIGHTS];

  return (
    <Screen
      title={t("title")}
      pageTitle={athlete?.name}
      actions={
        <>
          {athlete && !me && <MeButton athlete={athlete} isInHeader />}
          {athlete && <ShareButton path={getAthleteHref(athlete.id)} title={athlete.name} />}
          {subject && <FollowButton athlete={subject} />}
        </>
      }
    >
      <ScreenScroll>
        <YStack gap="$2">
          {athlete && <ProfileHeader athlete={athlete} />}
          <Deferred>
            {athlete && history.status !== "ready" && (
              <>
                <RecordCard recent={parseForm(athlete.form)} />
                <MyRecordCard athlete={athlete} />
              </>
            )}
            <ResourceView resource={history} skeleton={<CardsSkeleton heights={skeletonHeights} />}>
              {(data) => <ProfileHistory history={data} />}
            </ResourceView>
            {subject && history.status !== "restoring" && (
              <ProfileDetails athlete={subject} history={history} />
            )}
          </Deferred>
        </YStack>
      </ScreenScroll>
    </Screen>
  );
}
