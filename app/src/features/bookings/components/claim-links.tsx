import type { Booking } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { LinkRow } from "@/components/ui/rows";

import { CLAIM_BADGES } from "../labels";

export const ClaimLinks = ({ booking, onOpen }: { booking: Booking; onOpen: (claimId: string) => void }) =>
  booking.claims.map(({ id, amount, status }) => (
    <LinkRow
      key={id}
      icon="shield-alert-outline"
      label={`Claim for ${formatCents(amount)}`}
      note={CLAIM_BADGES[status].label}
      onPress={() => onOpen(id)}
    />
  ));
