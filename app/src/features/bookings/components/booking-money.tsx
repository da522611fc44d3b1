import type { Booking } from "@peer-rental/core/bookings";
import type { MoneyEvent } from "@peer-rental/core/payments";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { TintedCard } from "@/components/ui/tinted-card";
import { MoneyTimeline } from "@/features/payments/components/money-timeline";
import { TestModeTag } from "@/features/payments/components/token-sheet";

import { useReceipt } from "../api/receipts";
import { ReceiptRows } from "./receipt-rows";

export const MovementsCard = ({ movements }: { movements: MoneyEvent[] }) =>
  movements.length > 0 && (
    <TintedCard title="Money timeline">
      <MoneyTimeline events={movements} />
    </TintedCard>
  );

/** The viewer's side of the money: what it adds up to, and each time that it moved. */
export const BookingMoney = ({ booking }: { booking: Booking }) => (
  <Loaded query={useReceipt(booking.id)} skeleton={<CardSkeletons count={1} lines={4} />}>
    {(receipt) => (
      <>
        <TintedCard title={receipt.side === "owner" ? "Your earnings" : "Your payment"}>
          {receipt.testMode && <TestModeTag />}
          <ReceiptRows booking={booking} receipt={receipt} />
        </TintedCard>
        <MovementsCard movements={receipt.movements} />
      </>
    )}
  </Loaded>
);
