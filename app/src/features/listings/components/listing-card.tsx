import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { leadPrice, pricesOf } from "@peer-rental/core/listings";
import { formatCents } from "@peer-rental/core/money";
import { type Point, milesBetween } from "@peer-rental/core/places";
import { deliveryRangeProblem } from "@peer-rental/core/pricing";
import type { SearchResult } from "@peer-rental/core/search";

import { Photo } from "@/components/ui/photo";
import { PersonLine } from "@/components/ui/portrait";
import { Fill, Row } from "@/components/ui/stack";
import { StarsTag, Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { GAP } from "@/lib/theme";

import { describeMiles } from "../labels";
import { InstantTag } from "./instant-tag";
import { PriceText } from "./price-text";

interface ListingCardProps {
  listing: SearchResult & { active?: boolean };
  onPress: () => void;
  /** The card says how far the item is from this point, and whether it is delivered there. */
  from?: Point;
  /** Leads with the sale price. */
  toBuy?: boolean;
  /** Puts a small photo beside the title, where room is short. */
  compact?: boolean;
}

/** The price that was asked about, and then the others. */
function pricesOn(listing: SearchResult, toBuy?: boolean): string[] {
  const all = pricesOf(listing);
  if (toBuy) return [...new Set([leadPrice({ ...listing, forRent: false }), ...all])];
  if (listing.total !== undefined) return [`${formatCents(listing.total)} total`, "Fees included", leadPrice(listing)];
  return all;
}

export function ListingCard({ listing, onPress, from, toBuy, compact }: ListingCardProps) {
  const [cover] = listing.photos;
  const [price = "", ...otherPrices] = pricesOn(listing, toBuy);
  const miles = from && milesBetween(from, { lat: listing.pickupLat, lng: listing.pickupLng });
  const delivers =
    miles !== undefined && listing.deliveryOptions.some((option) => !deliveryRangeProblem(option, miles));
  const photo = cover ? <Photo thumbnail url={cover} style={compact ? styles.small : styles.cover} /> : null;
  return (
    <TintedCard onPress={onPress} cover={!compact && photo} style={styles.card}>
      <Row gap={12}>
        {compact && photo}
        <Fill gap={2}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
            {listing.title}
          </Text>
          <PriceText>{price}</PriceText>
          {otherPrices.length > 0 && <Muted>{otherPrices.join(" · ")}</Muted>}
        </Fill>
      </Row>
      <PersonLine person={listing.owner}>
        <StarsTag {...listing.owner} />
      </PersonLine>
      <Row wrap>
        {listing.active === false && <Tag tone="warning" icon="pause-circle-outline" label="Not available now" />}
        {miles !== undefined && <Tag icon="map-marker-outline" label={`${describeMiles(miles)} away`} />}
        {delivers && <Tag icon="truck-outline" label="Delivers" />}
        {listing.instantBook && <InstantTag />}
        {listing.badge ? <Tag tone="success" icon="tag-outline" label={listing.badge} /> : null}
      </Row>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  // The cards of one row of a grid are of one height.
  card: { flexGrow: 1 },
  cover: { width: "100%", aspectRatio: 2.1 },
  small: { width: 88, height: 72, borderRadius: GAP },
  title: { fontWeight: "700" },
});
