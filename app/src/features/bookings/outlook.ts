import {
  type Booking,
  type BookingLine,
  type Change,
  isOpenChange,
  isOpenClaim,
  splitForCompletion,
} from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";
import { describeSpan, describeWhen } from "@peer-rental/core/time";

import type { Tone } from "@/components/ui/tone";
import { describeInstant } from "@/utils/instants";

import { isLongBeforePickup } from "./arrange-actions";
import { otherParty } from "./labels";

/** One thing that the viewer should know about where a booking stands. */
export interface Outlook {
  title: string;
  message: string;
  tone: Tone;
}

/** Rental times are on the listing's clock and deadlines on the device's. Where those differ, a deadline says so. */
export function describeDeadline({ lines }: Booking, deadline: string | null): string {
  if (!deadline) return "soon";
  const isAway = lines.some((line) => describeInstant(line.pickupAt) !== describeWhen(line.pickupTime));
  return `${describeInstant(deadline)}${isAway ? " your time" : ""}`;
}

const soonest = (lines: BookingLine[], moment: "pickupAt" | "dueAt", status: BookingLine["status"]) =>
  lines.filter((line) => line.status === status).sort((a, b) => a[moment].localeCompare(b[moment]))[0];

export const earningOf = (booking: Booking): string => formatCents(splitForCompletion(booking).ownerShare);

function whileRequested(booking: Booking): Outlook {
  const { side, paymentState, paymentProblem, deadlines } = booking;
  const name = otherParty(booking).displayName;
  const deadline = describeDeadline(booking, deadlines.answerBy);
  if (paymentState === "confirming") {
    return {
      tone: "info",
      title: "Confirming the payment",
      message: "The booking is approved as soon as it goes through. It is charged only once.",
    };
  }
  if (paymentState === "failed") {
    const message =
      side === "owner"
        ? `${name} has until ${deadline} to give another method.`
        : `${paymentProblem ?? ""} Nothing was charged. Give another method by ${deadline} to keep your request.`.trim();
    return { tone: "danger", title: "The payment failed", message };
  }
  return side === "owner"
    ? {
        tone: "warning",
        title: `Answer by ${deadline}`,
        message: `You earn ${earningOf(booking)} from this rental. Unanswered, the request expires.`,
      }
    : {
        tone: "info",
        title: `Waiting for ${name}`,
        message: `They have until ${deadline} to answer. You are charged ${formatCents(booking.total)} only if they approve.`,
      };
}

function beforeHandover(booking: Booking, line: BookingLine): Outlook {
  const { side, deadlines, cancellation } = booking;
  const title = `${line.deliveryLabel ? "Delivery" : "Pickup"} ${describeWhen(line.pickupTime)}`;
  if (line.missed) {
    return {
      tone: "warning",
      title: "It was never handed over",
      message: `${line.title} was due back ${describeWhen(line.dueTime)}. Support settles what is paid and refunded.`,
    };
  }
  if (side === "owner")
    return {
      tone: "info",
      title,
      message: isLongBeforePickup(line, booking.now)
        ? `${booking.change ? "" : "Nothing is needed until then. "}The handover is marked here when you meet.`
        : "Mark it handed over when you meet. Photos help if you ever need to claim.",
    };
  const message = deadlines.freeCancellationUntil
    ? `You can cancel for a full refund until ${describeDeadline(booking, deadlines.freeCancellationUntil)}.`
    : cancellation
      ? `Canceling now would refund ${formatCents(cancellation.refund)}.`
      : "The owner marks it handed over when you meet.";
  return { tone: "info", title, message };
}

function whileUnderWay(booking: Booking): Outlook {
  const { side, lines, deadlines } = booking;
  const out = soonest(lines, "dueAt", "out");
  const waiting = soonest(lines, "pickupAt", "waiting");
  if (out?.overdue) {
    const step =
      side === "owner"
        ? "If it is back, mark it returned with the time that it came. After 72 hours you can report it lost."
        : "Return it as soon as you can.";
    const message = booking.lateTime ? step : `${step} No late time is owed so far.`;
    return { tone: "danger", title: `Overdue since ${describeWhen(out.dueTime)}`, message };
  }
  if (waiting && (!out || waiting.pickupAt < out.dueAt)) return beforeHandover(booking, waiting);
  if (out) {
    const message =
      side === "owner" ? "Mark it returned once you have it." : "If you need it for longer, ask before then.";
    return { tone: "info", title: `Due back ${describeWhen(out.dueTime)}`, message };
  }
  const stands = deadlines.returnStandsAt
    ? ` Otherwise the return stands on ${describeDeadline(booking, deadlines.returnStandsAt)}.`
    : "";
  return side === "owner"
    ? {
        tone: "warning",
        title: "The renter says it's back",
        message: `Mark it returned, and file a claim if it is damaged. If it isn't back, report a problem.${stands}`,
      }
    : { tone: "info", title: "Late time has stopped", message: `The owner is asked to confirm your return.${stands}` };
}

function afterReturn(booking: Booking): Outlook {
  const { side, deposit, claim, disputed, deadlines } = booking;
  if (isOpenClaim(claim) || disputed) {
    return {
      tone: "warning",
      title: "Waiting for support",
      message: `The booking completes once they decide. Until then ${side === "owner" ? "your payout waits" : "any deposit stays held"}.`,
    };
  }
  const message =
    side === "owner"
      ? `Your payout of ${earningOf(booking)} is made then.${!booking.actions.includes("fileClaim") ? "" : " Until then you can claim for damage."}`
      : deposit > 0 && booking.depositState === "held"
        ? `Your ${formatCents(deposit - booking.depositTaken)} deposit is released then, unless the owner files a claim.`
        : "There is nothing more for you to do.";
  return {
    tone: "info",
    title: `${booking.cancelledBySupport ? "Closes" : "Completes"} ${describeDeadline(booking, deadlines.claimBy)}`,
    message,
  };
}

/** What happens next and by when, or how it ended. */
export function nextStep(booking: Booking): Outlook {
  const isOwner = booking.side === "owner";
  const unpaid = isOwner ? "The renter was not charged." : "The hold was released, and you were not charged.";
  switch (booking.status) {
    case "requested":
      return whileRequested(booking);
    case "approved":
    case "active":
      return whileUnderWay(booking);
    case "returned":
      return afterReturn(booking);
    case "completed":
      return {
        tone: "success",
        title: "All done",
        message: isOwner ? "Follow your transfer under Payouts." : "Nothing is on hold any more.",
      };
    case "expired":
      return { tone: "neutral", title: "The request ran out of time", message: unpaid };
    case "declined":
      return { tone: "neutral", title: "The request was declined", message: unpaid };
    case "cancelled":
      return {
        tone: "neutral",
        title: "This booking was cancelled",
        message:
          (booking.paymentState === "paid" && booking.timeline.findLast(({ kind }) => kind === "cancelled")?.text) ||
          unpaid,
      };
  }
}

function aboutChange(booking: Booking, { by: proposer, status, paymentProblem, expiresAt }: Change): Outlook {
  const name = otherParty(booking).displayName;
  const isOwn = proposer === booking.side;
  const title = isOwn ? "You proposed a change" : `${name} proposes a change`;
  if (status === "confirming") return { tone: "info", title, message: "Its payment is being confirmed." };
  const deadline = describeDeadline(booking, expiresAt);
  const next = paymentProblem
    ? `${paymentProblem} ${booking.side === "renter" ? "Give" : `${name} can give`} another method by ${deadline}.`
    : `${isOwn ? `${name} has until` : "Answer by"} ${deadline}.`;
  return { tone: "warning", title, message: `${next} Until then the booking stays as it is.` };
}

/** Whatever else is open on a booking, beside its next step. */
export function sideIssues(booking: Booking): Outlook[] {
  const { side, lines, depositState, disputed, status, actions } = booking;
  const isOwner = side === "owner";
  const extension = booking.extensions.find(isOpenChange);
  const issues: Outlook[] = [];

  if (booking.change && !booking.change.isExtension) issues.push(aboutChange(booking, booking.change));
  const asked = booking.charges.find((charge) => charge.status === "requested");
  if (asked && !isOwner) {
    issues.push({
      tone: "warning",
      title: "The owner asks for an extra charge",
      message: `Pay or dispute it by ${describeDeadline(booking, asked.answerBy)}. After that, support decides.`,
    });
  }
  if (extension) {
    const amount = formatCents(extension.amount);
    const extended = lines.filter(({ id }) => extension.lineIds.includes(id));
    const which = extended.length < lines.length && `For ${extended.map(({ title }) => title).join(" and ")}.`;
    const terms = isOwner
      ? `The renter is charged ${amount} if you approve. Answer by ${describeDeadline(booking, extension.expiresAt)}.`
      : extension.paymentProblem
        ? "Request the extension again with another method."
        : `You are charged ${amount} if the owner approves by ${describeDeadline(booking, extension.expiresAt)}.`;
    issues.push({
      tone: "warning",
      title: `${extension.kind === "late" ? "Late time" : "Extension"} to ${describeWhen(extension.newEnd)}`,
      message:
        extension.status === "confirming"
          ? `The ${amount} charge is being confirmed.`
          : [which, extension.paymentProblem, terms].filter(Boolean).join(" "),
    });
  }
  if (booking.lateTime && extension?.kind !== "late") {
    const { lines: late, total } = booking.lateTime;
    const which = late.map((line) => `${lines.length > 1 ? `${line.title}, ` : ""}${describeSpan(line)}`).join("; ");
    const terms = isOwner ? "Bill it, lower it or waive it before" : "The owner can bill it until";
    issues.push({
      tone: "warning",
      title: `Late time: ${formatCents(total)}`,
      message: `${which}, at the booked rates with fees. ${terms} the booking completes.`,
    });
  }
  if (booking.cancelledBySupport && status === "active") {
    issues.push({
      tone: "info",
      title: "Support has refunded this rental",
      message: "The item must still be returned. Until then its deposit and its cover stay in place.",
    });
  }
  for (const { title, heldBy, pickupAt, lateElsewhere } of lines) {
    if (!heldBy || lateElsewhere || isLongBeforePickup({ pickupAt }, booking.now)) continue;
    const message = "It must be marked returned before this handover.";
    issues.push({ tone: "warning", title: `${title} is out with ${heldBy.name ?? "another renter"}`, message });
  }
  if (depositState === "declined" && (actions.includes("changeDepositCard") || actions.includes("waiveDeposit"))) {
    const message = isOwner
      ? "The renter has been asked for another card. You can also waive it."
      : "Give another card for it.";
    issues.push({
      tone: "danger",
      title: "The deposit was declined",
      message: status === "approved" ? `${message} The handover waits until then.` : message,
    });
  }
  if (lines.some((line) => line.lateElsewhere)) {
    const message = isOwner
      ? "This renter can cancel for a full refund until it is back."
      : "It may not be back in time. Until it is, you can cancel for a full refund.";
    issues.push({ tone: "warning", title: "An earlier renter is late with this item", message });
  }
  if (disputed && status !== "returned") {
    issues.push({
      tone: "warning",
      title: "Support is looking into a problem",
      message: "The payout waits until they have settled it.",
    });
  }
  return issues;
}
