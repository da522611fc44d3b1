import { type Booking, type Receipt, STATUS_LABELS } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";
import { MONEY_STATE_LABELS } from "@peer-rental/core/payments";
import { referenceOf } from "@peer-rental/core/text";
import { hasTime, wall } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { wallTimeAt } from "../../kernel/zones.ts";
import type { PrintedReceipt } from "./pdf.ts";
import { showReceipt } from "./showing.ts";

/** With the year, since a receipt is kept. */
const withYear = (when: string) => wall(when).format(hasTime(when) ? "MMM D, YYYY, h:mm A" : "MMM D, YYYY");

function toPrinted({ clock, settings }: Context, booking: Booking, receipt: Receipt): PrintedReceipt {
  const zone = booking.lines[0]?.timeZone ?? "UTC";
  const dayOf = (instant: Date | string) => withYear(wallTimeAt(new Date(instant), zone).slice(0, 10));
  const help = settings.SUPPORT_CONTACT ? ` Questions: ${settings.SUPPORT_CONTACT}` : "";
  return {
    marketplace: settings.MARKETPLACE_NAME,
    title: `${receipt.side === "owner" ? "Owner's" : "Renter's"} receipt ${referenceOf(booking)}`,
    warning: receipt.testMode ? "Test mode: no real money has moved." : null,
    facts: [
      ...(receipt.billTo ? [{ label: "Bill to", value: receipt.billTo }] : []),
      { label: "Renter", value: booking.renter.displayName },
      { label: "Owner", value: booking.owner.displayName },
      { label: "Dates", value: [...new Set([booking.start, booking.end])].map(withYear).join(" – ") },
      { label: "Status", value: STATUS_LABELS[booking.status] },
      { label: "Issued", value: dayOf(clock.now()) },
    ],
    items: receipt.items.map(({ label, amount }) => ({ label, value: formatCents(amount) })),
    total: { label: receipt.totalLabel, value: formatCents(receipt.total) },
    // A hold that became a charge would read as a second payment.
    movements: receipt.movements
      .filter(({ state }) => state !== "captured")
      .map(({ label, at, state, detail, amount }) => ({
        label,
        note: [dayOf(at), MONEY_STATE_LABELS[state], detail].filter(Boolean).join(" · "),
        value: formatCents(amount),
      })),
    footer: `Amounts are in US dollars, and dates are those of the pickup place.${help}`,
    issuedAt: clock.now(),
  };
}

/** One side's receipt as a file. */
export async function printReceipt(ctx: Context, booking: Booking, userId: string) {
  const printed = toPrinted(ctx, booking, await showReceipt(ctx, booking.id, { id: userId }));
  // The library is large, and most runs of the server never need it.
  const { renderReceipt } = await import("./pdf.ts");
  return { printed, filename: `receipt-${referenceOf(booking)}.pdf`, content: await renderReceipt(printed) };
}
