import { useRefreshScope } from "@set-a-set/api-client";
import { useColors } from "@set-a-set/ui";
import { useState } from "react";
import { Platform, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RefreshControl } from "./refresh-control";

type ScreenScrollProps = Pick<
  ScrollViewProps,
  "refreshControl" | "contentContainerStyle" | "keyboardDismissMode" | "keyboardShouldPersistTaps"
>;

/** Returns what every scrolling screen shares: pull to refresh, keyboard handling and insets. */
export function useScreenScrollProps(): ScreenScrollProps {
  const refreshScope = useRefreshScope();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { accent, surface } = useColors();
  const insets = useSafeAreaInsets();

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refreshScope().finally(() => setIsRefreshing(false));
  }

  return {
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={accent}
        colors={[accent]}
        progressBackgroundColor={surface}
      />
    ),
    contentContainerStyle: { paddingBottom: insets.bottom + 24 },
    // On the web, "on-drag" blurs the field on any scroll, including the one that reveals it.
    keyboardDismissMode: Platform.OS === "web" ? "none" : "on-drag",
    keyboardShouldPersistTaps: "handled",
  };
}
