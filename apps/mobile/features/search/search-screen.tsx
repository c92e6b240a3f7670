import { Column } from "@set-a-set/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/screen";
import { SearchBox } from "@/components/search-box";
import { SearchResults } from "./search-results";
import { useSearchText } from "./use-search-text";

export function SearchScreen(): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const [text, setText] = useState("");
  const q = useSearchText(text);
  return (
    <Screen title={t("common:tabs.search")}>
      <Column paddingHorizontal="$4" paddingTop="$2">
        <SearchBox label={t("field")} value={text} onChangeText={setText} />
      </Column>
      <SearchResults q={q} />
    </Screen>
  );
}
