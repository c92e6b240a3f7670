import type { AthleteRow } from "@set-a-set/domain";
import { Avatar, ListRow, Text, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "@/lib/language/formatters";
import { useMe } from "@/lib/records";
import { getAthleteHref } from "@/lib/routing/hrefs";
import { NoteMark } from "./note-mark";
import { RouteLink } from "./route-link";

interface AthleteListRowProps {
  athlete: AthleteRow;
  /** Replaces the avatar, for example with a position. */
  leading?: ReactNode;
  /** Precedes the state and the club. */
  detail?: string;
  /** Set it to false in a list of one club's athletes. */
  showsClub?: boolean;
  /** Replaces the rating as the row's figure. */
  figure?: ReactNode;
  /** Replaces the category under the figure. */
  caption?: ReactNode;
  /** Replaces the link to the athlete's profile. */
  onPress?: () => void;
  /** Makes the row a checkbox that `onPress` toggles. */
  isChecked?: boolean;
}

export function AthleteListRow({
  athlete,
  leading,
  detail,
  showsClub = true,
  figure,
  caption,
  onPress,
  isChecked,
}: AthleteListRowProps): ReactNode {
  const { t } = useTranslation();
  const isMe = useMe()?.athleteId === athlete.id;
  const details = joinDetails(
    isMe && t("athlete.me"),
    detail,
    athlete.state,
    showsClub && athlete.club?.name,
  );
  const row = (
    <ListRow
      minHeight={60}
      onPress={onPress}
      backgroundColor={(isChecked ?? isMe) ? "$accentSoft" : undefined}
      {...(isChecked !== undefined && { role: "checkbox", "aria-checked": isChecked })}
    >
      {leading ?? <Avatar name={athlete.name} />}
      <YStack flex={1} gap="$0.5">
        <Text strong>{athlete.name}</Text>
        {details !== "" && (
          <Text variant="caption" muted numberOfLines={1}>
            {details}
          </Text>
        )}
      </YStack>
      <NoteMark athleteId={athlete.id} />
      <YStack alignItems="flex-end">
        <Text variant="heading" numeric>
          {figure ?? athlete.rating}
        </Text>
        {caption ?? (
          <Text variant="caption" muted>
            {athlete.active
              ? t("category.name", { category: athlete.category })
              : t(`athlete.inactive.${athlete.gender}`)}
          </Text>
        )}
      </YStack>
    </ListRow>
  );
  return onPress ? row : <RouteLink href={getAthleteHref(athlete.id)}>{row}</RouteLink>;
}
