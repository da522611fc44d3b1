// How the local provider decides a capture or a refund.
import { DAY_MS } from "@peer-rental/core/time";

import { after } from "../../../kernel/clock.ts";
import { type BookedOperation, type NewOperation, RETURN_WINDOW_MS, answerAt, withheldAt } from "./books.ts";
import { isBank } from "./instruments.ts";

const DEBIT_REFUNDABLE_MS = 90 * DAY_MS;
const DISPUTE_OPENS_MS = 3 * DAY_MS;
const DISPUTE_ENDS_MS = 30 * DAY_MS;
const DEBIT_BUSINESS_DAYS = 4;
const [SUNDAY, SATURDAY] = [0, 6];

function afterBusinessDays(start: Date, days: number): Date {
  const next = after(start, DAY_MS);
  const left = [SUNDAY, SATURDAY].includes(next.getUTCDay()) ? days : days - 1;
  return left === 0 ? next : afterBusinessDays(next, left);
}

export type Terms = Pick<NewOperation, "amount"> & Partial<NewOperation>;

function disputeTerms({ token }: BookedOperation, amount: number, now: Date): Partial<Terms> {
  const disputedAt = after(now, DISPUTE_OPENS_MS);
  if (token === "card_disputed") return { disputed: amount, disputedAt };
  if (token !== "card_dispute_won") return {};
  return { disputed: Math.ceil(amount / 2), disputedAt, disputeWonAt: after(now, DISPUTE_ENDS_MS) };
}

export function captureTerms(hold: BookedOperation, amount: number, now: Date): Terms {
  const refuse = (refusal: string) => ({ amount, refusal });
  if (hold.refusal) return refuse(hold.refusal);
  if (hold.ended) return refuse("The hold has already ended.");
  if (hold.expiresAt && hold.expiresAt <= now) return refuse("The hold on the card has lapsed.");
  if (amount > hold.amount) return refuse("That is more than was held.");
  if (hold.token === "card_capture_fails") return refuse("The card's bank refused the charge.");
  if (!isBank(hold.token)) return { amount, ...disputeTerms(hold, amount, now) };

  const settlesAt = afterBusinessDays(now, DEBIT_BUSINESS_DAYS);
  return { amount, settlesAt, returnsAt: hold.token === "bank_returned" ? after(settlesAt, RETURN_WINDOW_MS) : null };
}

/** `redirect` is the payer's method that takes the refund in place of the one that was charged. */
export function refundTerms(
  capture: BookedOperation,
  amount: number,
  now: Date,
  redirect?: { id: string; token: string },
): Terms {
  const refuse = (refusal: string) => ({ amount, refusal });
  if (answerAt(capture, now).status !== "succeeded") return refuse("The charge has not settled.");
  if (capture.refunded + amount > capture.amount) return refuse("That is more than was charged.");
  if (capture.refunded + amount > capture.amount - withheldAt(capture, now)) return refuse("The charge is disputed.");
  if (redirect?.token === "bank_closed") return refuse("That bank account is closed.");
  if (redirect) return { amount, instrumentId: redirect.id };

  const isTooOld = capture.settlesAt !== null && now > after(capture.settlesAt, DEBIT_REFUNDABLE_MS);
  return isTooOld ? { ...refuse("The payment is too old to refund."), cause: "too_old" } : { amount };
}

/** What a refund changes in its charge. A payer can't dispute money that has already been given back. */
export function afterRefund(capture: BookedOperation, amount: number, now: Date) {
  const refunded = capture.refunded + amount;
  const isYetToDispute = capture.disputedAt !== null && capture.disputedAt > now;
  return {
    refunded,
    disputed: isYetToDispute ? Math.min(capture.disputed, capture.amount - refunded) : capture.disputed,
  };
}
