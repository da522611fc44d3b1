import type { Booking, BookingAction } from "@peer-rental/core/bookings";

const LEADING: BookingAction[] = [
  "approve",
  "changeMethod",
  "changeDepositCard",
  "approveExtension",
  "handover",
  "return",
  "reportReturned",
  "extend",
  "review",
];
const SECONDING: BookingAction[] = [
  "decline",
  "declineExtension",
  "reportLost",
  "billLateTime",
  "waiveDeposit",
  "return",
  "fileClaim",
  "cancel",
  "extend",
];

/** Two of the open actions get a button. The rest go in the menu. */
export function arrangeActions({ actions, side }: Pick<Booking, "actions" | "side">) {
  const primary = LEADING.find((action) => actions.includes(action));
  const secondary = SECONDING.find(
    // An owner's cancellation is rare, and should not sit beside the handover.
    (action) => actions.includes(action) && action !== primary && !(action === "cancel" && side === "owner"),
  );
  return { primary, secondary, rest: actions.filter((action) => action !== primary && action !== secondary) };
}
