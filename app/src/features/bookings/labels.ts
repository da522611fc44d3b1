import {
  type Booking,
  type BookingAction,
  type BookingStatus,
  type ClaimStatus,
  type DepositState,
  type LineStatus,
  MOVES,
} from "@peer-rental/core/bookings";
import { countOf } from "@peer-rental/core/text";

import type { Tone } from "@/components/ui/tone";

export interface Badge {
  label: string;
  tone: Tone;
}

const STATUS_BADGES: Record<BookingStatus, Badge> = {
  requested: { label: "Requested", tone: "warning" },
  approved: { label: "Approved", tone: "info" },
  active: { label: "Active", tone: "success" },
  returned: { label: "Returned", tone: "info" },
  completed: { label: "Completed", tone: "success" },
  expired: { label: "Expired", tone: "neutral" },
  declined: { label: "Declined", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

export const badgeOf = ({ status, overdue }: Booking): Badge =>
  overdue ? { label: "Overdue", tone: "danger" } : STATUS_BADGES[status];

export const CLAIM_BADGES: Record<ClaimStatus, Badge> = {
  filed: { label: "Filed", tone: "warning" },
  reviewing: { label: "In review", tone: "warning" },
  approved: { label: "Approved", tone: "success" },
  denied: { label: "Denied", tone: "neutral" },
  paid: { label: "Paid", tone: "success" },
};

export const LINE_LABELS: Record<LineStatus, string> = {
  waiting: "Not handed over",
  out: "Handed over",
  reported: "Return not confirmed",
  returned: "Returned",
  lost: "Reported lost",
  dropped: "Dropped and refunded",
};

export const DEPOSIT_NOTES: Record<DepositState, string> = {
  none: "Not held",
  scheduled: "To be held on a card a day before pickup, not charged",
  placing: "The hold is being placed",
  held: "Held on a card, not charged, until the booking completes",
  declined: "The card was declined",
  waived: "Waived by the owner",
  captured: "Used towards the claim. Any rest was released",
  released: "Released",
};

/** `Utility trailer`, or `Utility trailer and 2 more items`. */
export function titleOf({ lines }: Booking): string {
  const [first, ...others] = lines.filter((line) => line.status !== "dropped");
  return `${first?.title ?? "Booking"}${others.length > 0 ? ` and ${countOf(others.length, "more item")}` : ""}`;
}

export const otherParty = ({ side, owner, renter }: Booking) => (side === "owner" ? renter : owner);

export const labelOf = (action: BookingAction, { status }: Booking): string =>
  action === "cancel" && status === "requested" ? "Withdraw request" : MOVES[action].label;
