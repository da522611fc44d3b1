import type { Listing } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";
import { type Point, milesBetween } from "@peer-rental/core/places";

import { FactRow, FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";

import { describeMiles } from "../../labels";

export function PickupCard({ listing, from }: { listing: Listing; from?: Point }) {
  const { pickupAddress, pickupLat: lat, pickupLng: lng, deliveryOptions } = listing;
  const distance = from ? `${describeMiles(milesBetween(from, { lat, lng }))} away. ` : "";
  return (
    <TintedCard title={deliveryOptions.length > 0 ? "Pickup or delivery" : "Pickup only"}>
      <FactRow icon="map-marker-outline">
        {pickupAddress ?? `${distance}You get the address once the owner confirms.`}
      </FactRow>
      {deliveryOptions.map(({ label, maxMiles, fee }) => (
        <FigureRow
          key={label}
          label={label}
          note={`Within ${maxMiles} mi`}
          value={fee > 0 ? formatPrice(fee) : "Free"}
        />
      ))}
    </TintedCard>
  );
}
