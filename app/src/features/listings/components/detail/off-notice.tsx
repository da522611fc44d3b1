import type { Listing } from "@peer-rental/core/listings";
import { describeWhen } from "@peer-rental/core/time";

import { Callout } from "@/components/ui/callout";

import { describeOff } from "../../labels";

function describeToRenter({ sold, offUntil }: Listing): string {
  if (sold) return "It has been sold.";
  return offUntil ? `It comes back on ${describeWhen(offUntil)}.` : "The owner isn't offering it right now.";
}

export const OffNotice = ({ listing, isOwn }: { listing: Listing; isOwn: boolean }) => (
  <Callout
    tone="warning"
    title="This item is unavailable"
    message={isOwn || listing.takedownReason ? describeOff(listing) : describeToRenter(listing)}
  />
);
