import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui";
import { useSessionStatus } from "@/store";
import { colors, fontFamilies, textVariants } from "@/theme";

const TAB_BAR_HEIGHT = 56;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: "index", title: "Home", icon: "home" },
  { name: "forecast", title: "Forecast", icon: "line-chart" },
  { name: "bills", title: "Bills", icon: "file-text-o" },
  { name: "assistant", title: "Assistant", icon: "comments" },
  { name: "more", title: "More", icon: "ellipsis-h" },
];

export function TabsLayout(): ReactElement {
  const insets = useSafeAreaInsets();
  if (useSessionStatus() === "needsSetup") {
    return <Redirect href="/setup" />;
  }
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        // A hidden tab recomputes its figures when it is shown, not on every edit.
        freezeOnBlur: true,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...textVariants.small, fontFamily: fontFamilies.semiBold },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={21} color={focused ? "accent" : "muted"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
