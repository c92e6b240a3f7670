import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT, shortenPersonName } from "@set-a-set/domain";
import { Button, Chip, ChipScroller, Column, View } from "@set-a-set/ui";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { AthleteLookup } from "@/lib/athletes/use-athlete-lookups";

interface SelectionBarProps {
  selection: readonly AthleteLookup[];
  onRemove: (athleteId: string) => void;
  onConfirm: () => void;
}

/** Shows the chosen athletes, the latest first, above the button that compares them. */
export function SelectionBar({ selection, onRemove, onConfirm }: SelectionBarProps): ReactNode {
  const { t } = useTranslation(["compare", "common"]);
  const insets = useSafeAreaInsets();
  const isValid = selection.length >= MIN_COMPARED_COUNT;

  function renderChip({ id, data }: AthleteLookup): ReactNode {
    const name = data ? shortenPersonName(data.name) : t("common:athlete.numbered", { id });
    return (
      <Chip
        key={id}
        label={name}
        aria-label={t("common:athlete.remove", { name })}
        trailingIcon={X}
        onPress={() => onRemove(id)}
      />
    );
  }

  return (
    <View
      backgroundColor="$surface"
      borderTopWidth={1}
      borderColor="$borderColor"
      paddingBottom={insets.bottom}
    >
      <Column paddingHorizontal="$4" paddingVertical="$2" gap="$2">
        {selection.length > 0 && <ChipScroller>{selection.map(renderChip).reverse()}</ChipScroller>}
        <Button
          variant="primary"
          disabled={!isValid}
          label={
            isValid
              ? t("picker.confirm", { total: selection.length })
              : t("picker.hint", { min: MIN_COMPARED_COUNT, max: MAX_COMPARED_COUNT })
          }
          onPress={onConfirm}
        />
      </Column>
    </View>
  );
}
