import { useAthlete } from "@set-a-set/api-client";
import { Icon, ListRow, RowsCard, Text, YStack } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Pencil from "lucide-react-native/icons/pencil";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { useDisplayName } from "@/lib/athletes/use-display-name";
import { joinDetails } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import type { NamedAthlete, Note } from "@/lib/records";
import { getAthleteHref } from "@/lib/routing/hrefs";

const PREVIEW_LINE_COUNT = 6;

interface NoteCardProps {
  note: Note;
  onEdit: (athlete: NamedAthlete) => void;
}

export const NoteCard = memo(function NoteCard({ note, onEdit }: NoteCardProps): ReactNode {
  const { t } = useTranslation(["notes", "common"]);
  const { formatDateTime } = useFormatters();
  const { status, data: row } = useAthlete(note.athleteId);
  const athlete = row ?? { id: note.athleteId, name: note.name };
  const name = useDisplayName(athlete);
  const details =
    status === "not-found"
      ? t("common:status.notFound.title")
      : joinDetails(row?.state, row?.club?.name);
  return (
    <RowsCard marginHorizontal="$4" marginVertical="$1">
      <RouteLink href={getAthleteHref(athlete.id)}>
        <ListRow>
          <YStack flex={1} gap="$0.5">
            <Text strong>{name}</Text>
            {details !== "" && (
              <Text variant="caption" muted numberOfLines={1}>
                {details}
              </Text>
            )}
          </YStack>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </ListRow>
      </RouteLink>
      <ListRow alignItems="flex-start" onPress={() => onEdit(athlete)}>
        <YStack flex={1} gap="$1">
          <Text numberOfLines={PREVIEW_LINE_COUNT}>{note.text}</Text>
          <Text variant="caption" muted>
            {t("editedOn", { date: formatDateTime(note.updatedAt) })}
          </Text>
        </YStack>
        <Icon icon={Pencil} color="accent" size={18} />
      </ListRow>
    </RowsCard>
  );
});
