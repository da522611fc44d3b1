import { MAX_CLAIM } from "@peer-rental/core/claims";
import { formatCents, formatPrice } from "@peer-rental/core/money";
import type { Project } from "@peer-rental/core/projects";

import { FactRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";

/** For an order with an instant booking in it: `$141.60 charged now, $47.20 held`. */
export const describeCharge = ({ chargedNow, heldNow }: Project): string =>
  `${formatCents(chargedNow)} charged now${heldNow > 0 ? `, ${formatCents(heldNow)} held` : ""}`;

export const OrderTerms = ({ project: { deposit, chargedNow, heldNow } }: { project: Project }) => (
  <TintedCard title="How paying works">
    {chargedNow > 0 && (
      <FactRow icon="lightning-bolt-outline">
        Instant booking is confirmed at once, so {formatCents(chargedNow)} is charged now.
      </FactRow>
    )}
    {heldNow > 0 && (
      <FactRow icon="clock-outline">
        {chargedNow > 0 ? `The other ${formatCents(heldNow)} is` : "You are"} charged only when an owner approves. They
        have up to 24 hours; otherwise the hold is released.
      </FactRow>
    )}
    {deposit > 0 && (
      <FactRow icon="lock-outline">
        The {formatCents(deposit)} deposit is held on a card from a day before pickup, and released 48 hours after the
        return unless there is a claim.
      </FactRow>
    )}
    <FactRow icon="cash-refund">
      Cancel more than 48 hours before pickup and you get everything back. Later, you get half the rental price and no
      fees.
    </FactRow>
    <FactRow icon="shield-check-outline">Damage and loss are covered up to {formatPrice(MAX_CLAIM)}.</FactRow>
  </TintedCard>
);
