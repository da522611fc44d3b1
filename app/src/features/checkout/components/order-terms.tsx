import { MAX_CLAIM } from "@peer-rental/core/claims";
import { type Cents, formatCents, formatPrice } from "@peer-rental/core/money";

import { FactRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";

export const OrderTerms = ({ deposit }: { deposit: Cents }) => (
  <TintedCard title="How paying works">
    <FactRow icon="clock-outline">
      You are charged only when an owner approves. They have up to 24 hours; otherwise the hold is released.
    </FactRow>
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
