import { Text } from "react-native-paper";

import type { Booking } from "@peer-rental/core/bookings";
import { referenceOf } from "@peer-rental/core/text";
import { describeSpan } from "@peer-rental/core/time";

import { ScrollBody } from "@/components/screens/scroll-body";
import { FigureRow } from "@/components/ui/rows";
import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { GAP } from "@/lib/theme";
import { describeDay } from "@/utils/instants";

import { badgeOf, headingOf } from "../labels";
import { BookingMoney } from "./booking-money";

export const BookingReceipt = ({ booking }: { booking: Booking }) => (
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
    </TintedCard>
    <BookingMoney booking={booking} />
  </ScrollBody>
);
