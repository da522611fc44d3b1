import {
  type Booking,
  type BookingAction,
  type BookingStatus,
  type ClaimStatus,
  type DepositState,
  type LineStatus,
  STATUS_LABELS,
  titleOf,
} from "@peer-rental/core/bookings";

import type { Tone } from "@/components/ui/tone";

export interface Badge {
  label: string;
  tone: Tone;
}

const STATUS_TONES: Record<BookingStatus, Tone> = {
  requested: "warning",
  approved: "info",
  active: "success",
  returned: "info",
  completed: "success",
  expired: "neutral",
  declined: "neutral",
  cancelled: "neutral",
};

export const badgeOf = ({ status, overdue }: Booking): Badge =>
  overdue ? { label: "Overdue", tone: "danger" } : { label: STATUS_LABELS[status], tone: STATUS_TONES[status] };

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

export const headingOf = ({ lines }: Booking): string => titleOf(lines.filter((line) => line.status !== "dropped"));

export const otherParty = ({ side, owner, renter }: Booking) => (side === "owner" ? renter : owner);

export const ACTION_LABELS: Record<BookingAction, string> = {
  approve: "Approve",
  decline: "Decline",
  changeMethod: "Use another payment method",
  changeDepositCard: "Use another card for the deposit",
  waiveDeposit: "Waive the deposit",
  handover: "Mark handed over",
  return: "Mark returned",
  reportReturned: "I returned it",
  approveExtension: "Approve extension",
  declineExtension: "Decline extension",
  acceptChange: "Accept change",
  declineChange: "Decline change",
  withdrawChange: "Withdraw change",
  change: "Change",
  addCharge: "Add an extra charge",
  extend: "Request extension",
  billLateTime: "Bill the late time",
  reportLost: "Report lost",
  fileClaim: "File a claim",
  review: "Write a review",
  dropLine: "Drop an uncollected item",
  discount: "Refund part of it",
  cancel: "Cancel booking",
  reportProblem: "Report a problem",
};

export function labelOf(action: BookingAction, { status, change }: Booking): string {
  if (action === "cancel" && status === "requested") return "Withdraw request";
  if (action === "withdrawChange" && change?.isExtension) return "Withdraw extension";
  return action === "change" && change?.paymentProblem ? ACTION_LABELS.changeMethod : ACTION_LABELS[action];
}
