import type { Booking } from "@peer-rental/core/bookings";

import { LinkRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { useGo } from "@/hooks/use-go";

import { ChangeSummary } from "./change-summary";

/** The change that waits for an answer. An extension is told in a sentence instead. */
export function OpenChange({ booking }: { booking: Booking }) {
  const go = useGo();
  const { change, lines, side } = booking;
  if (!change || change.isExtension) return null;
  const substitute = change.moves.find((move) =>
    lines.some(({ id, listingId }) => id === move.lineId && listingId !== move.listingId),
  );
  return (
    <TintedCard>
      <ChangeSummary booking={booking} effect={change} />
      {substitute && side === "renter" && (
        <LinkRow
          icon="swap-horizontal"
          label={`See ${substitute.title}`}
          note="Its photos, and where it is picked up"
          onPress={() => go.navigate("Listing", { id: substitute.listingId })}
        />
      )}
    </TintedCard>
  );
}
