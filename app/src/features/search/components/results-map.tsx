import { useState } from "react";

import type { ListingSummary } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";
import { type Point, milesBetween } from "@peer-rental/core/places";
import { countOf } from "@peer-rental/core/text";

import type { MapPin } from "@/components/map/map-props";
import { MapView } from "@/components/map/map-view";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { ListingCard } from "@/features/listings/components/listing-card";

import { RADIUS_CHOICES } from "../filters";

/** About this many pins fit side by side on a phone. */
const PINS_ACROSS = 6;

const pointOf = ({ pickupLat, pickupLng }: ListingSummary): Point => ({ lat: pickupLat, lng: pickupLng });

type Huddle = [cheapest: ListingSummary, ...others: ListingSummary[]];

/** Gathers listings whose pins would cover each other. They come cheapest first, so the cheapest leads each huddle. */
function huddlesOf(listings: ListingSummary[], miles: number): Huddle[] {
  const huddles: Huddle[] = [];
  for (const listing of listings) {
    const near = huddles.find(([cheapest]) => milesBetween(pointOf(cheapest), pointOf(listing)) <= miles);
    if (near) near.push(listing);
    else huddles.push([listing]);
  }
  return huddles;
}

function pinFor([cheapest, ...others]: Huddle): MapPin {
  const price = formatPrice(cheapest.forRent ? cheapest.rateDay : (cheapest.salePrice ?? 0));
  const label = others.length > 0 ? `${price} +${others.length}` : price;
  const spokenLabel = `${label}${others.length > 0 ? " more" : ""}: ${cheapest.title}`;
  return { id: cheapest.id, ...pointOf(cheapest), label, spokenLabel };
}

interface ResultsMapProps {
  listings: ListingSummary[];
  origin: Point;
  radius: number;
  onOpen: (id: string) => void;
}

export function ResultsMap({ listings, origin, radius, onOpen }: ResultsMapProps) {
  const [spot, setSpot] = useState<string>();
  const [milesAcross, setMilesAcross] = useState(2 * radius);
  const huddles = huddlesOf(listings, milesAcross / PINS_ACROSS);
  const atSpot = huddles.find(([cheapest]) => cheapest.id === spot) ?? [];
  const rings = RADIUS_CHOICES.filter((miles) => miles <= radius);
  return (
    <>
      <MapView
        label="Map of the results"
        centre={origin}
        miles={radius}
        pins={huddles.map(pinFor)}
        circles={rings.map((miles) => ({ ...origin, id: `${miles}`, miles, hollow: miles < radius }))}
        onPinPress={setSpot}
        onSpanChange={setMilesAcross}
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
