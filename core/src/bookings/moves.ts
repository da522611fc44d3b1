import {
  BOOKING_ACTIONS,
  type Booking,
  type BookingAction,
  type BookingLine,
  type BookingStatus,
  type Deadlines,
  type Extension,
  type LineStatus,
  type Side,
  isOpenExtension,
} from "./booking.ts";

/** All that decides which moves are open. */
export type BookingFacts = Pick<
  Booking,
  | "status"
  | "paymentState"
  | "depositState"
  | "claim"
  | "disputed"
  | "reviewed"
  | "lateTimeAmount"
  | "deadlines"
  | "now"
> & {
  lines: Pick<BookingLine, "status" | "missed" | "mayBeLost" | "lateElsewhere">[];
  extensions: Pick<Extension, "status" | "paymentProblem">[];
};

interface Move {
  /** The button's text. */
  label: string;
  by: readonly Side[];
  from: readonly BookingStatus[];
  /** The state that it can lead to. Left out, the state stays. */
  to?: BookingStatus;
  /** The move closes at this moment. */
  until?: keyof Deadlines;
  /** Its effect on money, fit to show before the tap. */
  money: string | null;
  /** Anything else that stops it, as a sentence. */
  unless?: (facts: BookingFacts, side: Side) => string | false;
}

const OWNER = ["owner"] as const;
const RENTER = ["renter"] as const;
const EITHER = ["renter", "owner"] as const;
const UNDER_WAY = ["approved", "active"] as const;

const countLines = ({ lines }: BookingFacts, ...statuses: LineStatus[]) =>
  lines.filter((line) => statuses.includes(line.status)).length;

const paymentInFlight = ({ paymentState, extensions }: BookingFacts) =>
  (paymentState === "confirming" || extensions.some(({ status }) => status === "confirming")) &&
  "A payment for this booking is still being confirmed. Try again in a few minutes.";

const depositInOrder = ({ depositState }: BookingFacts) => depositState !== "declined" && "The deposit is in order.";

/** Whether a cancellation by this side, now, costs the renter the late share. */
export const isLateCancellation = ({ status, deadlines, lines }: BookingFacts, side: Side): boolean =>
  side === "renter" &&
  status === "approved" &&
  deadlines.freeCancellationUntil === null &&
  !lines.some((line) => line.lateElsewhere);

/** Every move that a person can make. The server's guards and the app's buttons both read it. */
export const MOVES: Record<BookingAction, Move> = {
  approve: {
    label: "Approve",
    by: OWNER,
    from: ["requested"],
    to: "approved",
    until: "answerBy",
    money: "The renter is charged the total.",
    unless: ({ paymentState }) =>
      paymentState === "failed" && "The renter's payment failed. You can approve once they give another method.",
  },
  decline: {
    label: "Decline",
    by: OWNER,
    from: ["requested"],
    to: "declined",
    until: "answerBy",
    money: "The hold is released. Nothing is charged.",
    unless: paymentInFlight,
  },
  changeMethod: {
    label: "Use another payment method",
    by: RENTER,
    from: ["requested"],
    until: "answerBy",
    money: "The total is held on the new method.",
    unless: ({ paymentState }) => paymentState !== "failed" && "This request's payment is in order.",
  },
  changeDepositCard: {
    label: "Use another card for the deposit",
    by: RENTER,
    from: [...UNDER_WAY, "returned"],
    money: "The deposit goes on hold on this card. It is not charged.",
    unless: depositInOrder,
  },
  waiveDeposit: {
    label: "Waive the deposit",
    by: OWNER,
    from: UNDER_WAY,
    money: "No deposit is held for this booking.",
    unless: depositInOrder,
  },
  handover: {
    label: "Mark handed over",
    by: OWNER,
    from: UNDER_WAY,
    to: "active",
    money: "The deposit is held now, if it isn't yet.",
    unless: (facts) =>
      countLines(facts, "waiting") === 0
        ? "Everything has been handed over."
        : facts.lines.every((line) => line.status !== "waiting" || line.missed)
          ? "The rental's time has passed, so it can't be handed over."
          : facts.status === "approved" &&
            facts.depositState === "declined" &&
            "The deposit was declined. Wait for the renter to give another card, or waive it.",
  },
  return: {
    label: "Mark returned",
    by: OWNER,
    from: ["active"],
    to: "returned",
    money: "An early return refunds nothing.",
    unless: (facts) =>
      paymentInFlight(facts) || (countLines(facts, "out", "reported") === 0 && "Nothing is with the renter."),
  },
  reportReturned: {
    label: "I returned it",
    by: RENTER,
    from: ["active"],
    money: "Late time stops counting.",
    unless: (facts) =>
      facts.disputed
        ? "Support is looking into this booking and will be in touch."
        : countLines(facts, "out") === 0 && "Nothing is with you.",
  },
  approveExtension: {
    label: "Approve extension",
    by: OWNER,
    from: UNDER_WAY,
    money: "The renter is charged for the extra time.",
    unless: ({ extensions }) => !extensions.some(isOpenExtension) && "No extension is waiting for an answer.",
  },
  declineExtension: {
    label: "Decline extension",
    by: OWNER,
    from: UNDER_WAY,
    money: null,
    unless: (facts) =>
      paymentInFlight(facts) || (!facts.extensions.some(isOpenExtension) && "No extension is waiting for an answer."),
  },
  extend: {
    label: "Request extension",
    by: RENTER,
    from: UNDER_WAY,
    money: "The extra time is charged if the owner approves.",
    unless: (facts) =>
      facts.extensions.some((extension) => isOpenExtension(extension) && !extension.paymentProblem)
        ? "An extension is already waiting for an answer."
        : countLines(facts, "waiting", "out") === 0 && "Everything has been returned.",
  },
  billLateTime: {
    label: "Bill the late time",
    by: OWNER,
    from: ["active", "returned"],
    until: "claimBy",
    money: "The renter is charged for the late time, priced as an extension.",
    unless: (facts) =>
      facts.extensions.some(({ status }) => status === "requested")
        ? "Answer the renter's extension request first."
        : paymentInFlight(facts) || (!facts.lateTimeAmount && "There is no unpaid late time."),
  },
  reportLost: {
    label: "Report lost",
    by: OWNER,
    from: ["active"],
    to: "returned",
    money: "A claim is opened.",
    unless: (facts) =>
      facts.lines.some((line) => line.mayBeLost)
        ? paymentInFlight(facts)
        : "An item can be reported lost once it is 72 hours overdue.",
  },
  fileClaim: {
    label: "File a claim",
    by: OWNER,
    from: ["returned"],
    until: "claimBy",
    money: "The payout waits, and the deposit stays held, until the claim is decided.",
    unless: ({ claim }) => claim !== null && "This booking already has a claim.",
  },
  review: {
    label: "Write a review",
    by: EITHER,
    from: ["completed"],
    money: null,
    unless: ({ reviewed }) => reviewed && "You have already reviewed this booking.",
  },
  dropLine: {
    label: "Drop an uncollected item",
    by: OWNER,
    from: UNDER_WAY,
    money: "The item is refunded with its fees.",
    unless: (facts) =>
      countLines(facts, "waiting") === 0
        ? "Everything has been handed over."
        : facts.lines.length - countLines(facts, "dropped") === 1
          ? "This is the only item. Cancel the booking instead."
          : paymentInFlight(facts),
  },
  cancel: {
    label: "Cancel booking",
    by: EITHER,
    from: ["requested", "approved"],
    to: "cancelled",
    money: "All of it is refunded, or half the subtotal if the renter cancels 48 hours or less before pickup.",
    unless: (facts, side) =>
      side === "owner" && facts.status === "requested"
        ? "Decline the request instead."
        : facts.disputed && isLateCancellation(facts, side)
          ? "Support is looking into this booking and will settle the refund."
          : paymentInFlight(facts),
  },
  reportProblem: {
    label: "Report a problem",
    by: EITHER,
    from: [...UNDER_WAY, "returned"],
    money: "The payout waits until support has settled it.",
    unless: ({ disputed }) => disputed && "Support is already looking into this booking.",
  },
};

const STATUS_REFUSALS: Record<BookingStatus, string> = {
  requested: "This booking hasn't been approved yet.",
  approved: "This booking is approved and hasn't been handed over.",
  active: "This rental is under way.",
  returned: "This rental has been returned.",
  completed: "This booking is complete.",
  expired: "This request has expired.",
  declined: "This request was declined.",
  cancelled: "This booking was cancelled.",
};

/** Why this side can't make the move now, or null if it can. */
export function moveRefusal(action: BookingAction, facts: BookingFacts, side: Side): string | null {
  const { by, from, until, unless } = MOVES[action];
  if (!by.includes(side)) return `Only the ${by.join(" or the ")} can do that.`;
  if (!from.includes(facts.status)) return STATUS_REFUSALS[facts.status];
  const deadline = until && facts.deadlines[until];
  if (deadline && facts.now >= deadline) return "The time for that has passed.";
  return unless?.(facts, side) || null;
}

export const openMoves = (facts: BookingFacts, side: Side): BookingAction[] =>
  BOOKING_ACTIONS.filter((action) => moveRefusal(action, facts, side) === null);
