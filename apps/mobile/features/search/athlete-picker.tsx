import { useSearch } from "@set-a-set/api-client";
import type { AthleteRow } from "@set-a-set/domain";
import { Text, YStack } from "@set-a-set/ui";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { AthleteListRow } from "@/components/athlete-list-row";
import { ResourceView } from "@/components/resource-view";
import { SearchBox } from "@/components/search-box";
import { useSearchText } from "./use-search-text";

const RESULT_LIMIT = 20;

interface AthletePickerProps {
  label: string;
  excludedIds: readonly string[];
  onPick: (athlete: AthleteRow) => void;
  /** Focuses the field at once and again after each pick, for entering several athletes in a row. */
  keepsFocus?: boolean;
  /** Shown until something is typed, usually suggestions. */
  children?: ReactNode;
}

/** An inline athlete search. It expects the page gutter around it. */
export function AthletePicker({
  label,
  excludedIds,
  onPick,
  keepsFocus,
  children,
}: AthletePickerProps): ReactNode {
  const { t } = useTranslation("search");
  const field = useRef<TextInput>(null);
  const [text, setText] = useState("");
  const q = useSearchText(text);
  const results = useSearch(q === "" ? null : { q, limit: RESULT_LIMIT });
  const athletes =
    results.data?.athletes.filter((athlete) => !excludedIds.includes(athlete.id)) ?? [];

  function handlePick(athlete: AthleteRow): void {
    setText("");
    if (keepsFocus) field.current?.focus();
    else field.current?.blur();
    onPick(athlete);
  }

  return (
    <YStack gap="$3">
      <SearchBox
        ref={field}
        label={label}
        value={text}
        onChangeText={setText}
        autoFocus={keepsFocus}
      />
      {q === "" ? (
        children
      ) : (
        <YStack marginHorizontal={-16}>
          <ResourceView resource={results}>
            {({ truncated }) => (
              <>
                {athletes.map((athlete) => (
                  <AthleteListRow
                    key={athlete.id}
                    athlete={athlete}
                    onPress={() => handlePick(athlete)}
                  />
                ))}
                {(truncated || athletes.length === 0) && (
                  <Text variant="small" muted textAlign="center" padding="$4">
                    {truncated ? t("truncated", { limit: athletes.length }) : t("empty.title")}
                  </Text>
                )}
              </>
            )}
          </ResourceView>
        </YStack>
      )}
    </YStack>
  );
}
