import type { ReactNode } from "react";
import { ScrollView } from "react-native";

/** A row of chips that scrolls sideways instead of wrapping. It expects the page gutter around it. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -16 }}
      contentContainerStyle={{ paddingHorizontal: 16, gap: 8 }}
    >
      {children}
    </ScrollView>
  );
}
