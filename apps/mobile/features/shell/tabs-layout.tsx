import { Icon, MAX_COLUMN_WIDTH, Text, View } from "@set-a-set/ui";
import { Tabs } from "expo-router/js-tabs";
import House from "lucide-react-native/icons/house";
import Layers from "lucide-react-native/icons/layers";
import Search from "lucide-react-native/icons/search";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { renderScreenLayout } from "./screen-layout";

const TAB_BAR_HEIGHT = 60;
const TABS = [
  { route: "index", name: "home", icon: House },
  { route: "divisions", name: "divisions", icon: Layers },
  { route: "ranking", name: "ranking", icon: Trophy },
  { route: "search", name: "search", icon: Search },
] as const;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const columnMargin = (useWindowDimensions().width - MAX_COLUMN_WIDTH) / 2;
  return (
    <Tabs
      backBehavior="history"
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingHorizontal: Math.max(columnMargin, insets.left, insets.right),
        },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <View
                paddingHorizontal={18}
                paddingVertical="$1"
                borderRadius={14}
                backgroundColor={focused ? "$accentSoft" : "$surface"}
              >
                <Icon icon={icon} color={focused ? "accent" : "muted"} />
              </View>
            ),
            tabBarLabel: ({ focused, children }) => (
              <Text
                variant="caption"
                strong
                marginTop="$0.5"
                color={focused ? "$accent" : "$muted"}
                maxFontSizeMultiplier={1.2}
              >
                {children}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
