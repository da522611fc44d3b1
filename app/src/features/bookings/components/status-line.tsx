import type { Booking } from "@peer-rental/core/bookings";
import { referenceOf } from "@peer-rental/core/text";

import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { Muted } from "@/components/ui/typography";

import { badgeOf } from "../labels";

export const StatusLine = ({ booking }: { booking: Booking }) => (
  <Row>
    <Fill>
      <Tag {...badgeOf(booking)} />
    </Fill>
    <Muted variant="bodySmall">Ref. {referenceOf(booking)}</Muted>
  </Row>
);
