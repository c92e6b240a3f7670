import { EmptyState } from "@set-a-set/ui";
import UserSearch from "lucide-react-native/icons/user-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AthletePicker } from "@/features/search/athlete-picker";
import { useRecordActions } from "@/lib/records";

/** Asks who the user is, and stores the answer as "me". */
export function IdentityPicker(): ReactNode {
  const { t } = useTranslation("groupSheet", { keyPrefix: "identity" });
  const { setMe } = useRecordActions();
  return (
    <AthletePicker label={t("field")} excludedIds={[]} keepsFocus onPick={setMe}>
      <EmptyState icon={UserSearch} title={t("title")} description={t("description")} />
    </AthletePicker>
  );
}
