import { MAX_COMPARED_COUNT } from "@set-a-set/domain";
import { Column, SegmentedTabs, showToast } from "@set-a-set/ui";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/screen";
import { SearchBox } from "@/components/search-box";
import { useSearchText } from "@/features/search/use-search-text";
import { useAthleteLookups } from "@/lib/athletes/use-athlete-lookups";
import { useFollows } from "@/lib/records";
import { parseComparedIds } from "@/lib/routing/compare-params";
import { getCompareHref } from "@/lib/routing/hrefs";
import { DivisionCandidates, FollowCandidates, SearchCandidates } from "./candidate-sources";
import { SelectionBar } from "./selection-bar";

const SOURCES = ["follows", "division"] as const;
type Source = (typeof SOURCES)[number];

export function ComparePickerScreen(): ReactNode {
  const { t } = useTranslation(["compare", "search"]);
  const [selectedIds, setSelectedIds] = useState(parseComparedIds(useLocalSearchParams().athletes));
  const selection = useAthleteLookups(selectedIds);
  const [source, setSource] = useState<Source>(useFollows().length > 0 ? "follows" : "division");
  const [text, setText] = useState("");
  const q = useSearchText(text);

  function toggleAthlete(athleteId: string): void {
    if (selectedIds.includes(athleteId)) {
      setSelectedIds(selectedIds.filter((id) => id !== athleteId));
    } else if (selectedIds.length < MAX_COMPARED_COUNT) {
      setSelectedIds([...selectedIds, athleteId]);
    } else {
      showToast(t("picker.limitReached", { limit: MAX_COMPARED_COUNT }));
    }
  }

  function renderCandidates(): ReactNode {
    const props = { selectedIds, onToggle: toggleAthlete };
    if (q !== "") return <SearchCandidates q={q} {...props} />;
    if (source === "follows") return <FollowCandidates {...props} />;
    return <DivisionCandidates referenceAthlete={selection[0]?.data} {...props} />;
  }

  return (
    <Screen title={t("picker.title")}>
      <Column paddingHorizontal="$4" paddingVertical="$2" gap="$2">
        <SearchBox label={t("search:field")} value={text} onChangeText={setText} />
        {q === "" && (
          <SegmentedTabs
            label={t("picker.source")}
            options={SOURCES.map((value) => ({ value, label: t(`picker.${value}`) }))}
            value={source}
            onChange={setSource}
          />
        )}
      </Column>
      {renderCandidates()}
      <SelectionBar
        selection={selection}
        onRemove={toggleAthlete}
        onConfirm={() => router.dismissTo(getCompareHref(selectedIds))}
      />
    </Screen>
  );
}
