import { StyleSheet, Text, View } from "react-native";
import { Icon } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import type { TabName } from "@peer-rental/core/links";

import { CountBadge } from "@/components/ui/count-badge";
import { useTabCounts } from "@/features/notices/api/notices";
import { TIGHT_TEXT_SCALE, useColors } from "@/lib/theme";

import type { TabParams } from "./linking";
import { TabStack } from "./tab-stack";

const Tab = createBottomTabNavigator<TabParams>();

const TABS: { name: TabName; label: string; icon: string; activeIcon: string; round?: true }[] = [
  { name: "Explore", label: "Explore", icon: "compass-outline", activeIcon: "compass" },
  { name: "Projects", label: "Projects", icon: "cart-outline", activeIcon: "cart" },
  { name: "Bookings", label: "Bookings", icon: "calendar-check", activeIcon: "calendar-check", round: true },
  { name: "Messages", label: "Messages", icon: "chat-outline", activeIcon: "chat" },
  { name: "MyListings", label: "My Listings", icon: "toolbox-outline", activeIcon: "toolbox" },
];

export function Tabs() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const counts = useTabCounts();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: "below-icon",
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: 56 + bottom },
      }}
    >
      {TABS.map(({ name, label, icon, activeIcon, round }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TabStack}
          options={{
            tabBarLabel: ({ color }) => (
              <>
                {!round && (
                  <Text numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={[styles.label, { color }]}>
                    {label}
                  </Text>
                )}
                {/* The navigator's own badge comes before the label, so what is shown would not be what is spoken. */}
                {counts[name] ? (
                  <CountBadge style={[styles.count, round && styles.countOnRound]}>{counts[name]}</CountBadge>
                ) : null}
              </>
            ),
            tabBarAccessibilityLabel: counts[name] ? `${label}, ${counts[name]} new` : label,
            tabBarIconStyle: round && styles.round,
            tabBarIcon: ({ focused, color }) =>
              round ? (
                <View style={[styles.round, { backgroundColor: color }]}>
                  <Icon source={icon} size={24} color={colors.background} />
                </View>
              ) : (
                <Icon source={focused ? activeIcon : icon} size={24} color={color} />
              ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 10, fontWeight: "500" },
  count: { position: "absolute", top: 2, left: "50%", marginLeft: 4 },
  countOnRound: { marginLeft: 10 },
  round: { width: 44, height: 44, borderRadius: 22, alignItems: "center", justifyContent: "center" },
});
