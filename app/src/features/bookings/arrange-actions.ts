import type { Booking, BookingAction, BookingLine } from "@peer-rental/core/bookings";
import { DAY_MS } from "@peer-rental/core/time";

const LEADING: BookingAction[] = [
  "approve",
  "changeMethod",
  "changeDepositCard",
  "approveExtension",
  "acceptChange",
  "handover",
  "return",
  "reportReturned",
  "change",
  "review",
];
const SECONDING: BookingAction[] = [
  "decline",
  "declineExtension",
  "declineChange",
  "reportLost",
  "billLateTime",
  "waiveDeposit",
  "return",
  "fileClaim",
  "cancel",
  "extend",
];

export const isLongBeforePickup = ({ pickupAt }: Pick<BookingLine, "pickupAt">, now: string): boolean =>
  Date.parse(pickupAt) - Date.parse(now) > DAY_MS;

type Standing = Pick<Booking, "actions" | "side" | "now"> & { lines: Pick<BookingLine, "status" | "pickupAt">[] };

/** Two of the open actions get a button. The rest go in the menu, as does the handover until the day before pickup. */
export function arrangeActions({ actions, side, lines, now }: Standing) {
  const isPickupNear = lines.some((line) => line.status === "waiting" && !isLongBeforePickup(line, now));
  const primary = LEADING.find((action) => actions.includes(action) && (action !== "handover" || isPickupNear));
  const secondary = SECONDING.find(
    // An owner's cancellation is rare, and should not sit beside the handover.
    (action) => actions.includes(action) && action !== primary && !(action === "cancel" && side === "owner"),
  );
  return { primary, secondary, rest: actions.filter((action) => action !== primary && action !== secondary) };
}
