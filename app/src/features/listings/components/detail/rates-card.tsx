import type { Listing } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";

import { PillButton } from "@/components/ui/pill-button";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";

/** With `onBuy`, an item that is for sale gets a button to buy it. */
export function RatesCard({ listing, onBuy }: { listing: Listing; onBuy?: () => void }) {
  const { forRent, forSale, rateHour, rateDay, rateWeek, deposit, salePrice } = listing;
  const rates = Object.entries({ "Per hour": rateHour, "Per day": rateDay, "Per week": rateWeek });
  return (
    <TintedCard title={forRent ? "Rates" : "Price"}>
      {forRent && (
        <>
          {rates.map(
            ([label, rate]) => rate !== null && <FigureRow key={label} label={label} value={formatPrice(rate)} />,
          )}
          <FigureRow
            label="Deposit"
            value={deposit > 0 ? formatPrice(deposit) : "None"}
            note={deposit > 0 ? "A hold on your card, released after a clean return" : null}
          />
        </>
      )}
      {forSale && salePrice !== null && (
        <>
          <FigureRow label="To buy" value={formatPrice(salePrice)} />
          {onBuy && <PillButton kind="tonal" label="Buy" onPress={onBuy} />}
        </>
      )}
    </TintedCard>
  );
}
