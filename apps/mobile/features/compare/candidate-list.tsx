import type { Resource } from "@set-a-set/api-client";
import type { AthleteRow } from "@set-a-set/domain";
import { EmptyState, Icon } from "@set-a-set/ui";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { AthleteListRow } from "@/components/athlete-list-row";
import { ResourceView } from "@/components/resource-view";
import { ScreenList } from "@/components/screen-list";

export interface SelectionProps {
  selectedIds: readonly string[];
  onToggle: (athleteId: string) => void;
}

interface CandidateListProps extends SelectionProps {
  athletes: readonly AthleteRow[];
  /** The state to show while `athletes` is empty. */
  resource: Resource<unknown>;
  emptyTitle: string;
  header?: ReactNode;
  onEndReached?: () => void;
}

export function CandidateList({
  athletes,
  resource,
  emptyTitle,
  selectedIds,
  onToggle,
  ...props
}: CandidateListProps): ReactNode {
  function renderRow(athlete: AthleteRow): ReactNode {
    const isChecked = selectedIds.includes(athlete.id);
    return (
      <AthleteListRow
        athlete={athlete}
        isChecked={isChecked}
        leading={
          <Icon
            icon={isChecked ? CircleCheck : Circle}
            color={isChecked ? "accent" : "fieldBorder"}
            size={24}
          />
        }
        onPress={() => onToggle(athlete.id)}
      />
    );
  }

  return (
    <ScreenList
      data={athletes}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      footer={
        athletes.length === 0 && (
          <ResourceView resource={resource}>
            {() => <EmptyState icon={SearchX} title={emptyTitle} />}
          </ResourceView>
        )
      }
      {...props}
    />
  );
}
