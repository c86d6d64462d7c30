import { Tabs } from "expo-router/js-tabs";
import type { LucideIcon } from "lucide-react-native";
import Bike from "lucide-react-native/icons/bike";
import Settings from "lucide-react-native/icons/settings";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Wrench from "lucide-react-native/icons/wrench";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { FONT_FAMILIES } from "@/constants/tokens";
import { useDueServiceCount } from "@/hooks/use-due-service-count";
import { useThemeColors } from "@/hooks/use-theme";

const TAB_BAR_HEIGHT = 60;

function buildTabOptions(title: string, icon: LucideIcon) {
  return {
    title,
    tabBarAccessibilityLabel: `${title} tab`,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon icon={icon} color={focused ? "accent-text" : "muted"} size={24} />
    ),
  };
}

export function TabLayout() {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const dueServiceCount = useDueServiceCount();
  const serviceBadgeOptions = {
    tabBarBadge: dueServiceCount,
    tabBarAccessibilityLabel: `Service tab, ${dueServiceCount} due`,
  };

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height, which would clip scaled labels on Android.
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors["accent-text"],
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 4,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.strong,
          fontSize: 12,
          lineHeight: 16,
          fontWeight: "normal",
        },
        tabBarBadgeStyle: {
          backgroundColor: colors.danger,
          color: colors.surface,
          fontFamily: FONT_FAMILIES.strong,
        },
      }}
    >
      <Tabs.Screen name="(garage)" options={buildTabOptions("Garage", Bike)} />
      <Tabs.Screen name="tune" options={buildTabOptions("Tune", SlidersHorizontal)} />
      <Tabs.Screen
        name="service"
        options={{
          ...buildTabOptions("Service", Wrench),
          ...(dueServiceCount > 0 ? serviceBadgeOptions : undefined),
        }}
      />
      <Tabs.Screen name="settings" options={buildTabOptions("Settings", Settings)} />
    </Tabs>
  );
}
