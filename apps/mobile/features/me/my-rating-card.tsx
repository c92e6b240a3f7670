import { isPending } from "@set-a-set/api-client";
import { findNextCategory, parseForm, type AthleteRow } from "@set-a-set/domain";
import {
  ProgressBar,
  RowsCard,
  SkeletonBlock,
  TableCard,
  Text,
  Touchable,
  XStack,
  YStack,
} from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormStrip } from "@/components/form-strip";
import { MissingAthleteRow } from "@/components/missing-athlete-row";
import { RouteLink } from "@/components/route-link";
import { WeeklyChange } from "@/components/weekly-change";
import { useAthleteLookups } from "@/lib/athletes/use-athlete-lookups";
import { joinDetails } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import type { Me } from "@/lib/records";
import { getAthleteHref } from "@/lib/routing/hrefs";

const SKELETON_HEIGHT = 200;

function NextCategoryProgress({ athlete }: { athlete: AthleteRow }): ReactNode {
  const { t } = useTranslation("me", { keyPrefix: "card" });
  const next = findNextCategory(athlete);
  if (!next) {
    return (
      <Text variant="small" color="$onTableMuted">
        {t("topCategory")}
      </Text>
    );
  }
  const { category, missingPoints, progress } = next;
  const label =
    missingPoints === 0
      ? t("bandReached", { category })
      : t("missingPoints", { category, count: missingPoints });
  return (
    <YStack gap={6}>
      <ProgressBar label={label} fraction={progress} color="onTable" trackColor="overlay" />
      <Text variant="small" strong color="$onTable" aria-hidden>
        {label}
      </Text>
    </YStack>
  );
}

function RatingSummary({ athlete }: { athlete: AthleteRow }): ReactNode {
  const { t } = useTranslation(["me", "common"]);
  const { formatInteger } = useFormatters();
  const { category, nationalRank } = athlete;
  return (
    <TableCard>
      <YStack>
        <Text variant="heading" color="$onTable">
          {athlete.name}
        </Text>
        <Text variant="small" color="$onTableMuted">
          {joinDetails(
            t("common:category.name", { category }),
            nationalRank !== null && t("card.rank", { rank: formatInteger(nationalRank) }),
          )}
        </Text>
        <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="$3">
          <Text variant="display" maxFontSizeMultiplier={1.4} numeric color="$onTable">
            {athlete.rating}
          </Text>
          <YStack alignItems="flex-end">
            <WeeklyChange athlete={athlete} variant="title" color="$onTable" />
            {athlete.active && (
              <Text variant="caption" color="$onTableMuted">
                {t("common:change.thisWeek")}
              </Text>
            )}
          </YStack>
        </XStack>
      </YStack>
      <FormStrip results={parseForm(athlete.form).results} />
      {athlete.active && <NextCategoryProgress athlete={athlete} />}
    </TableCard>
  );
}

export function MyRatingCard({ me }: { me: Me }): ReactNode {
  const [lookup] = useAthleteLookups([me.athleteId]);
  if (!lookup || isPending(lookup))
    return <SkeletonBlock height={SKELETON_HEIGHT} borderRadius="$3" />;
  if (lookup.status !== "ready") {
    return (
      <RowsCard>
        <MissingAthleteRow athlete={{ id: me.athleteId, name: me.name }} status={lookup.status} />
      </RowsCard>
    );
  }
  return (
    <RouteLink href={getAthleteHref(me.athleteId)}>
      <Touchable borderRadius="$3">
        <RatingSummary athlete={lookup.data} />
      </Touchable>
    </RouteLink>
  );
}
