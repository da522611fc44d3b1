import { useState } from "react";
import { Text } from "react-native-paper";

import type { Booking } from "@peer-rental/core/bookings";
import { referenceOf } from "@peer-rental/core/text";
import { describeSpan } from "@peer-rental/core/time";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { FigureRow } from "@/components/ui/rows";
import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { GAP } from "@/lib/theme";
import { describeDay } from "@/utils/instants";

import { useReceipt, useSaveReceipt } from "../api/receipts";
import { badgeOf, headingOf } from "../labels";
import { BillToSheet } from "./bill-to-sheet";
import { BookingMoney } from "./booking-money";

export function BookingReceipt({ booking }: { booking: Booking }) {
  const saving = useSaveReceipt();
  const receipt = useReceipt(booking.id).data;
  const [isAddressing, setIsAddressing] = useState(false);
  const billTo = receipt?.billTo ?? "";
  return (
    <>
      <ScrollBody gap={GAP}>
        <TintedCard>
          <Row>
            <Fill>
              <Text variant="headlineSmall">{booking.side === "owner" ? "Owner's receipt" : "Renter's receipt"}</Text>
            </Fill>
            <Tag {...badgeOf(booking)} />
          </Row>
          <FigureRow label="Reference" value={referenceOf(booking)} />
          <FigureRow label="Requested" value={describeDay(booking.createdAt)} />
          <FigureRow label="Equipment" value={headingOf(booking)} />
          <FigureRow label="Dates" value={describeSpan(booking)} />
          <FigureRow label="Owner" value={booking.owner.displayName} />
          <FigureRow label="Renter" value={booking.renter.displayName} />
          {billTo ? <FigureRow label="Bill to" value={billTo} /> : null}
        </TintedCard>
        <BookingMoney booking={booking} />
      </ScrollBody>
      <ActionBar
        secondary={receipt?.side === "renter" ? { label: "Bill to…", onPress: () => setIsAddressing(true) } : undefined}
        primary={{
          label: "Save as PDF",
          icon: "tray-arrow-down",
          busy: saving.isPending,
          onPress: () => saving.mutate({ params: { id: booking.id } }),
        }}
      />
      {isAddressing && <BillToSheet bookingId={booking.id} billTo={billTo} onClose={() => setIsAddressing(false)} />}
    </>
  );
}
