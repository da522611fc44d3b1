import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { type ListingSummary, priceLine } from "@peer-rental/core/listings";
import { type Point, milesBetween } from "@peer-rental/core/places";

import { Photo } from "@/components/ui/photo";
import { PersonLine } from "@/components/ui/portrait";
import { Column, Row } from "@/components/ui/stack";
import { StarsTag, Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";

import { describeMiles } from "../labels";

interface ListingCardProps {
  listing: ListingSummary;
  onPress: () => void;
  /** With a point, the card says how far the item is from it. */
  from?: Point;
  /** Leaves the photo out, where room is short. */
  compact?: boolean;
}

export function ListingCard({ listing, onPress, from, compact }: ListingCardProps) {
  const [cover] = listing.photos;
  const distance = from && describeMiles(milesBetween(from, { lat: listing.pickupLat, lng: listing.pickupLng }));
  const delivers = listing.deliveryOptions.length > 0;
  return (
    <TintedCard
      onPress={onPress}
      cover={cover && !compact ? <Photo thumbnail url={cover} style={styles.cover} /> : null}
    >
      <Column gap={2}>
        <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
          {listing.title}
        </Text>
        <Muted>{priceLine(listing)}</Muted>
      </Column>
      <PersonLine person={listing.owner}>
        <StarsTag {...listing.owner} />
      </PersonLine>
      {distance || delivers || listing.badge ? (
        <Row wrap>
          {distance ? <Tag icon="map-marker-outline" label={`${distance} away`} /> : null}
          {delivers && <Tag icon="truck-outline" label="Delivers" />}
          {listing.badge ? <Tag tone="success" icon="tag-outline" label={listing.badge} /> : null}
        </Row>
      ) : null}
    </TintedCard>
  );
}

const styles = StyleSheet.create({ cover: { width: "100%", aspectRatio: 2.1 }, title: { fontWeight: "700" } });
