import { MIN_COMPARED_COUNT } from "@set-a-set/domain";
import { Button, RowsCard } from "@set-a-set/ui";
import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MissingAthleteRow } from "@/components/missing-athlete-row";
import { RemoveAthleteButton } from "@/components/remove-athlete-button";
import { RouteLink } from "@/components/route-link";
import type { AthleteLookup } from "@/lib/athletes/use-athlete-lookups";
import type { NamedAthlete } from "@/lib/records";
import { getComparePickerHref } from "@/lib/routing/hrefs";
import { ComparedAthleteRow } from "./compared-athlete-row";
import type { ComparedAthlete } from "./use-compared-athletes";

interface ComparedAthletesCardProps {
  lookups: readonly AthleteLookup[];
  columns: readonly ComparedAthlete[];
}

/** Lists the compared athletes, the unavailable ones last, and edits that list. */
export function ComparedAthletesCard({ lookups, columns }: ComparedAthletesCardProps): ReactNode {
  const { t } = useTranslation("compare");
  const athleteIds = lookups.map(({ id }) => id);

  function renderRemoveButton(athlete: NamedAthlete): ReactNode {
    const otherIds = athleteIds.filter((id) => id !== athlete.id);
    if (otherIds.length < MIN_COMPARED_COUNT) return null;
    return (
      <RemoveAthleteButton
        athlete={athlete}
        onPress={() => router.setParams({ athletes: otherIds.join(",") })}
      />
    );
  }

  return (
    <RowsCard>
      {columns.map((column) => (
        <ComparedAthleteRow
          key={column.athlete.id}
          column={column}
          action={renderRemoveButton(column.athlete)}
        />
      ))}
      {lookups.map(
        ({ id, status }) =>
          status !== "ready" && (
            <MissingAthleteRow
              key={id}
              athlete={{ id, name: null }}
              status={status}
              action={renderRemoveButton({ id, name: null })}
            />
          ),
      )}
      <RouteLink href={getComparePickerHref(athleteIds)}>
        <Button variant="plain" icon={UserPlus} label={t("edit")} />
      </RouteLink>
    </RowsCard>
  );
}
