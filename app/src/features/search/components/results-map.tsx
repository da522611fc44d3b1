import { Fragment, type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";

import { formatPrice } from "@peer-rental/core/money";
import type { Point } from "@peer-rental/core/places";
import { RADIUS_CHOICES, type SearchResult } from "@peer-rental/core/search";
import { countOf } from "@peer-rental/core/text";

import { type Cluster, useClusters, viewOf } from "@/components/map/clusters";
import type { MapPin } from "@/components/map/map-props";
import { MapView } from "@/components/map/map-view";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";

import type { Filters } from "../filters";

const PIN_WIDTH = 64;

/** The results come cheapest first, so the cheapest leads each cluster. */
function pinFor([cheapest, ...others]: Cluster<SearchResult & Point>, { forSale }: Filters): MapPin {
  const { id, lat, lng, title, forRent, rateDay, salePrice } = cheapest;
  const price = formatPrice(forSale || !forRent ? (salePrice ?? 0) : rateDay);
  const label = others.length > 0 ? `${price} +${others.length}` : price;
  return { id, lat, lng, label, spokenLabel: `${label}${others.length > 0 ? " more" : ""}: ${title}` };
}

interface ResultsMapProps {
  /** At least one. */
  listings: SearchResult[];
  origin: Point;
  filters: Filters;
  renderCard: (listing: SearchResult, options: { compact: boolean; onOpen: () => void }) => ReactNode;
}

export function ResultsMap({ listings, origin, filters, renderCard }: ResultsMapProps) {
  const [openId, setOpenId] = useState<string>();
  const placed = listings.map((listing) => ({ ...listing, lat: listing.pickupLat, lng: listing.pickupLng }));
  const { clusters, onSpanChange } = useClusters(placed, useWindowDimensions().width / PIN_WIDTH);
  const open = clusters.find(([cheapest]) => cheapest.id === openId) ?? [];
  const rings = RADIUS_CHOICES.filter((miles) => miles <= filters.radius);
  const close = () => setOpenId(undefined);
  return (
    <>
      <MapView
        label="Map of the results"
        {...viewOf(placed)}
        pins={clusters.map((cluster) => pinFor(cluster, filters))}
        circles={rings.map((miles) => ({ ...origin, id: `${miles}`, miles, hollow: true }))}
        onPinPress={setOpenId}
        onSpanChange={onSpanChange}
      />
      {open.length > 0 && (
        <BottomSheet title={`${countOf(open.length, "item")} here`} onClose={close}>
          {open.map((listing) => (
            <Fragment key={listing.id}>{renderCard(listing, { compact: open.length > 1, onOpen: close })}</Fragment>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
