import { Platform, StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { useIsFocused } from "@react-navigation/native";

import { SEGMENTS, type Segment } from "@peer-rental/core/bookings";
import { appLink } from "@peer-rental/core/links";

import { PagedList } from "@/components/screens/paged-list";
import type { NothingHereProps } from "@/components/screens/states";
import { CountBadge } from "@/components/ui/count-badge";
import { LinkRow } from "@/components/ui/rows";
import { useGo, useOpenLink } from "@/hooks/use-go";
import { TIGHT_TEXT_SCALE, useColors } from "@/lib/theme";

import { useBookings } from "../api/bookings";
import { BookingCard } from "./booking-card";

const Segments = createMaterialTopTabNavigator<Record<Segment, undefined>>();

const TITLES: Record<Segment, string> = { upcoming: "Upcoming", active: "Active", past: "Past", requests: "Requests" };

const EMPTY: Record<Segment, NothingHereProps> = {
  upcoming: {
    icon: "calendar-blank-outline",
    title: "Nothing coming up",
    message: "Bookings wait here from your request until pickup.",
  },
  active: { icon: "timer-sand", title: "Nothing is out", message: "A rental shows here once it has been handed over." },
  past: {
    icon: "history",
    title: "No past bookings",
    message: "Finished and cancelled bookings stay here, with their receipts.",
  },
  requests: {
    icon: "inbox-outline",
    title: "No requests to answer",
    message: "When someone asks for your equipment, you have 24 hours to answer here.",
  },
};

function SegmentList({ route: { name: segment } }: { route: { name: Segment } }) {
  const go = useGo();
  const openLink = useOpenLink();
  const query = useBookings(segment);
  // In a browser, a page that has slid out of sight would still take the keyboard's focus.
  if (!useIsFocused() && Platform.OS === "web") return null;

  const explore = { label: "Find equipment", onPress: () => openLink(appLink("Explore")) };
  return (
    <PagedList
      query={query}
      header={
        segment === "requests" ? undefined : (
          <LinkRow icon="tag-outline" label="Purchases and sales" onPress={() => go.navigate("Sales")} />
        )
      }
      empty={{ ...EMPTY[segment], action: segment === "upcoming" ? explore : undefined }}
      renderItem={(booking) => (
        <BookingCard booking={booking} onPress={() => go.navigate("Booking", { id: booking.id })} />
      )}
    />
  );
}

export function BookingSegments() {
  const colors = useColors();
  const requests = useBookings("requests");
  const waiting = requests.data?.length ? `${requests.data.length}${requests.hasNextPage ? "+" : ""}` : null;
  const requestOptions = waiting && {
    tabBarAccessibilityLabel: `Requests, ${waiting} waiting`,
    tabBarBadge: () => (
      <CountBadge aria-hidden style={styles.badge}>
        {waiting}
      </CountBadge>
    ),
  };

  return (
    <Segments.Navigator
      backBehavior="none"
      screenOptions={{
        lazy: true,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarIndicatorStyle: { backgroundColor: colors.primary },
        tabBarItemStyle: styles.segment,
        tabBarLabel: ({ color, children }) => (
          <Text variant="labelLarge" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={{ color }}>
            {children}
          </Text>
        ),
        tabBarStyle: { backgroundColor: colors.background },
      }}
    >
      {SEGMENTS.map((segment) => (
        <Segments.Screen
          key={segment}
          name={segment}
          component={SegmentList}
          options={{ title: TITLES[segment], ...(segment === "requests" && requestOptions) }}
        />
      ))}
    </Segments.Navigator>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: 0 },
  badge: { marginTop: 2, marginRight: 4 },
});
