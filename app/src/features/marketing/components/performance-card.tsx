import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { BADGE, type ListingPerformance } from "@peer-rental/core/marketing";
import { countOf } from "@peer-rental/core/text";

import { Fill, Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { GAP, GUTTER, RADIUS, TARGET, TIGHT_TEXT_SCALE, useColors } from "@/lib/theme";

import { usePromoteListing } from "../api/marketing";

/** With fewer views than this, having no booking says nothing about a listing. */
const VIEWS_THAT_TELL = 20;

const PROMOTIONS = [
  { name: "featured", icon: "star", label: "Feature", spoken: "Feature on the storefront" },
  { name: "badged", icon: "medal", label: "Badge", spoken: `Badge as “${BADGE}”` },
] as const;

function adviceFor({ active, views, bookings }: ListingPerformance): string | null {
  if (!active) return "Turned off, so nobody can find it";
  return bookings === 0 && views >= VIEWS_THAT_TELL ? "Seen but not booked. Check its price and photos." : null;
}

function PromotionSwitch({
  listing,
  promotion,
}: {
  listing: ListingPerformance;
  promotion: (typeof PROMOTIONS)[number];
}) {
  const { name, icon, label, spoken } = promotion;
  const { mutate, isPending } = usePromoteListing();
  const colors = useColors();
  const isOn = listing[name];
  const color = isOn ? colors.primary : colors.muted;
  return (
    <TouchableRipple
      role="switch"
      aria-label={`${spoken}: ${listing.title}`}
      aria-checked={isOn}
      disabled={isPending}
      onPress={() => mutate({ params: { id: listing.id }, body: { [name]: !isOn } })}
    >
      <View style={styles.switch}>
        <Icon source={isOn ? icon : `${icon}-outline`} size={22} color={color} />
        <Text variant="labelSmall" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={{ color }}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

export function PerformanceCard({ listing }: { listing: ListingPerformance }) {
  const advice = adviceFor(listing);
  return (
    <Row gap={0} style={[styles.card, { backgroundColor: useColors().card }]}>
      <Fill gap={0}>
        <Text variant="titleSmall" numberOfLines={2}>
          {listing.title}
        </Text>
        <Muted>
          {countOf(listing.views, "view")} · {countOf(listing.bookings, "booking")}
        </Muted>
        {advice && <Text variant="bodySmall">{advice}</Text>}
      </Fill>
      {PROMOTIONS.map((promotion) => (
        <PromotionSwitch key={promotion.name} listing={listing} promotion={promotion} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, paddingLeft: GUTTER, paddingRight: 4, paddingVertical: GAP },
  switch: { minWidth: TARGET + 12, minHeight: TARGET, alignItems: "center", justifyContent: "center" },
});
