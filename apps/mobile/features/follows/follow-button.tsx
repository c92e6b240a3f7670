import { IconButton, showToast } from "@set-a-set/ui";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  MAX_FOLLOW_COUNT,
  useIsFollowed,
  useRecordActions,
  type NamedAthlete,
} from "@/lib/records";

export function FollowButton({ athlete }: { athlete: NamedAthlete }): ReactNode {
  const { t } = useTranslation("follows");
  const isFollowed = useIsFollowed(athlete.id);
  const { followAthlete, unfollowAthlete } = useRecordActions();

  function handlePress(): void {
    if (isFollowed) unfollowAthlete(athlete.id);
    else if (followAthlete(athlete) === "limit-reached") {
      showToast(t("limitReached", { limit: MAX_FOLLOW_COUNT }));
    }
  }

  return (
    <IconButton
      icon={Star}
      label={t(isFollowed ? "unfollow" : "follow")}
      color={isFollowed ? "ball" : "color"}
      filled={isFollowed}
      onPress={handlePress}
    />
  );
}
