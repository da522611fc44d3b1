import { useState } from "react";

import type { ListingSummary } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";
import type { Point } from "@peer-rental/core/places";
import { countOf } from "@peer-rental/core/text";

import type { MapPin } from "@/components/map/map-props";
import { MapView } from "@/components/map/map-view";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { ListingCard } from "@/features/listings/components/listing-card";

import { RADIUS_CHOICES } from "../filters";

const spotOf = ({ pickupLat, pickupLng }: ListingSummary) => `${pickupLat},${pickupLng}`;

/** One pin for each spot, since an owner's items share one. It shows the cheapest, which comes first. */
function pinsFor(listings: ListingSummary[]): MapPin[] {
  return listings.flatMap((listing) => {
    const [cheapest, ...others] = listings.filter((other) => spotOf(other) === spotOf(listing));
    if (cheapest !== listing) return [];
    const price = formatPrice(listing.forRent ? listing.rateDay : (listing.salePrice ?? 0));
    const label = others.length > 0 ? `${price} +${others.length}` : price;
    return {
      id: spotOf(listing),
      lat: listing.pickupLat,
      lng: listing.pickupLng,
      label,
      spokenLabel: `${label}${others.length > 0 ? " more" : ""}: ${listing.title}`,
    };
  });
}

interface ResultsMapProps {
  listings: ListingSummary[];
  origin: Point;
  radius: number;
  onOpen: (id: string) => void;
}

export function ResultsMap({ listings, origin, radius, onOpen }: ResultsMapProps) {
  const [spot, setSpot] = useState<string>();
  const atSpot = listings.filter((listing) => spotOf(listing) === spot);
  const rings = RADIUS_CHOICES.filter((miles) => miles <= radius);
  return (
    <>
      <MapView
        label="Map of the results"
        centre={origin}
        miles={radius}
        pins={pinsFor(listings)}
        circles={rings.map((miles) => ({ ...origin, id: `${miles}`, miles, hollow: miles < radius }))}
        onPinPress={setSpot}
      />
      {atSpot.length > 0 && (
        <BottomSheet title={`${countOf(atSpot.length, "item")} here`} onClose={() => setSpot(undefined)}>
          {atSpot.map((listing) => (
            <ListingCard
              key={listing.id}
              listing={listing}
              from={origin}
              compact={atSpot.length > 1}
              onPress={() => {
                setSpot(undefined);
                onOpen(listing.id);
              }}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
