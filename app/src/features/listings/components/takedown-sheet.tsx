import type { Listing } from "@peer-rental/core/listings";

import { ReasonSheet } from "@/features/moderation/components/reason-sheet";

import { useModerateListing } from "../api/listings";

const TAKE_DOWN = {
  route: "takeDown",
  icon: "eye-off-outline",
  label: "Take down",
  message:
    "It leaves the search and can't be booked. Its owner is told this reason. Waiting requests are declined, and approved bookings stand.",
} as const;
const RESTORE = {
  route: "restore",
  icon: "restore",
  label: "Restore",
  message: "Its owner will be able to turn it on again.",
} as const;

/** What support staff can do to a listing now. */
export const staffMoveFor = ({ takedownReason }: Listing) => (takedownReason ? RESTORE : TAKE_DOWN);

export function TakedownSheet({ listing, onClose }: { listing: Listing; onClose: () => void }) {
  const { route, label, message } = staffMoveFor(listing);
  const moderate = useModerateListing(route);
  return (
    <ReasonSheet
      title={`${label} this listing`}
      message={message}
      confirmLabel={label}
      destructive={route === "takeDown"}
      onSend={(reason) => moderate.mutateAsync({ params: { id: listing.id }, body: { reason } })}
      onClose={onClose}
    />
  );
}
