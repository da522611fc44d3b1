import { MapView } from "@/components/map/map-view";
import { FactRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { describeInstant } from "@/utils/instants";

import { useSharedPosition } from "../api/tracking";

/** Tells a renter that an item is tracked, and shows where it is if its owner allows that. */
export function SharedPosition({ listingId }: { listingId: string }) {
  const { data } = useSharedPosition(listingId);
  if (!data?.tracked) return null;
  const { position } = data;
  return (
    <TintedCard title="GPS tracked">
      <FactRow icon="crosshairs-gps">The owner can see where this item is during your rental. Nobody else can.</FactRow>
      {position && (
        <>
          <MapView
            label="Map of where it is now"
            height={180}
            centre={position}
            miles={2}
            pins={[{ ...position, id: listingId, label: "Here", look: position.stale ? "faded" : "selected" }]}
          />
          <Muted>
            Last seen {describeInstant(position.at)}
            {position.stale && " (stale)"}
          </Muted>
        </>
      )}
    </TintedCard>
  );
}
