import { useState } from "react";

import type { Booking, BookingAction } from "@peer-rental/core/bookings";

import { HeaderActions } from "@/components/screens/screen";
import { ActionBar } from "@/components/ui/action-bar";
import { MoreMenu } from "@/components/ui/overlay/more-menu";
import { useGo } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";

import { arrangeActions } from "../arrange-actions";
import { labelOf } from "../labels";
import { useConfirmedActions } from "../use-confirmed-actions";
import { CancelSheet } from "./cancel-sheet";
import { DeclineSheet } from "./decline-sheet";
import { DiscountSheet } from "./discount-sheet";
import { DropLineSheet } from "./drop-line-sheet";
import { LateTimeSheet } from "./late-time-sheet";
import { MethodSheet } from "./method-sheet";
import { PayChangeSheet } from "./pay-change-sheet";

const SCREENS: Partial<
  Record<BookingAction, "Handover" | "Return" | "Extend" | "Change" | "ExtraCharge" | "Claim" | "Review" | "Problem">
> = {
  handover: "Handover",
  return: "Return",
  reportReturned: "Return",
  extend: "Extend",
  change: "Change",
  addCharge: "ExtraCharge",
  fileClaim: "Claim",
  reportLost: "Claim",
  review: "Review",
  reportProblem: "Problem",
};

const SCREEN_PARAMS: Partial<Record<BookingAction, Record<string, string>>> = {
  fileClaim: { another: "true" },
  reportLost: { lost: "true" },
};

const ICONS: Partial<Record<BookingAction, string>> = {
  cancel: "calendar-remove-outline",
  change: "calendar-edit",
  addCharge: "cash-plus",
  withdrawChange: "undo",
  discount: "cash-refund",
  dropLine: "minus-circle-outline",
  extend: "calendar-plus",
  billLateTime: "clock-alert-outline",
  handover: "hand-extended-outline",
  fileClaim: "shield-alert-outline",
  review: "star-outline",
  reportProblem: "flag-outline",
};

export function BookingActions({ booking }: { booking: Booking }) {
  const go = useGo();
  const colors = useColors();
  const { handlers, pending } = useConfirmedActions(booking);
  const [opened, setOpened] = useState<BookingAction>();
  const { primary, secondary, rest } = arrangeActions(booking);
  const { id } = booking;

  function start(action: BookingAction) {
    const screen = SCREENS[action];
    const confirm = handlers[action];
    if (screen) go.navigate(screen, { id, ...SCREEN_PARAMS[action] });
    else if (confirm) confirm();
    else setOpened(action);
  }

  const control = (action: BookingAction) => ({ label: labelOf(action, booking), onPress: () => start(action) });
  const button = (action?: BookingAction) => action && { ...control(action), busy: pending === action };
  // A sheet goes by itself when its action does, as when the other side gets there first.
  // While the bank is asked about a new deposit card, its sheet stays to show the answer.
  const isAskingBank = opened === "changeDepositCard" && booking.depositState === "placing";
  if (opened && !booking.actions.includes(opened) && !isAskingBank) setOpened(undefined);
  const sheet = { booking, onClose: () => setOpened(undefined) };

  return (
    <>
      <HeaderActions>
        <MoreMenu
          subject="This booking"
          color={colors.onHeader}
          choices={[
            { icon: "receipt-text-outline", label: "Receipt", onPress: () => go.navigate("Receipt", { id }) },
            ...rest.map((action) => ({ ...control(action), icon: ICONS[action] ?? "arrow-right-circle-outline" })),
          ]}
        />
      </HeaderActions>
      {(primary ?? secondary) && <ActionBar primary={button(primary)} secondary={button(secondary)} />}
      {opened === "billLateTime" && booking.lateTime && <LateTimeSheet {...sheet} lateTime={booking.lateTime} />}
      {opened === "cancel" && <CancelSheet {...sheet} />}
      {opened === "acceptChange" && <PayChangeSheet {...sheet} />}
      {opened === "decline" && <DeclineSheet {...sheet} />}
      {opened === "discount" && <DiscountSheet {...sheet} />}
      {opened === "dropLine" && <DropLineSheet {...sheet} />}
      {(opened === "changeMethod" || opened === "changeDepositCard") && <MethodSheet {...sheet} action={opened} />}
    </>
  );
}
