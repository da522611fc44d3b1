import type { Booking } from "@peer-rental/core/bookings";

import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { Muted } from "@/components/ui/typography";

import { badgeOf, referenceOf } from "../labels";

export const StatusLine = ({ booking }: { booking: Booking }) => (
  <Row>
    <Fill>
      <Tag {...badgeOf(booking)} />
    </Fill>
    <Muted variant="bodySmall">Ref. {referenceOf(booking)}</Muted>
  </Row>
);
