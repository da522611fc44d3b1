import type { Listing } from "@peer-rental/core/listings";
import { type Cents, formatPrice } from "@peer-rental/core/money";
import { MONTH_DAYS } from "@peer-rental/core/pricing";

import { WEEKDAYS } from "@/components/dates/months";
import { PillButton } from "@/components/ui/pill-button";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";

/** `Sat, Sun` at one price are one row. */
function weekdayRows({ weekdayRates }: Listing): Record<string, Cents> {
  const fromMonday = [1, 2, 3, 4, 5, 6, 0];
  const namesAt = (price: Cents) =>
    fromMonday.filter((weekday) => weekdayRates[weekday] === price).map((weekday) => WEEKDAYS[weekday]?.slice(0, 3));
  return Object.fromEntries(
    Object.values(weekdayRates).map((price) => [`Per day, ${namesAt(price).join(", ")}`, price]),
  );
}

/** With `onBuy`, an item that is for sale gets a button to buy it. */
export function RatesCard({ listing, onBuy }: { listing: Listing; onBuy?: () => void }) {
  const { forRent, forSale, rateHour, rateDay, rateWeek, rateMonth, deposit, salePrice } = listing;
  const rates = Object.entries({
    "Per hour": rateHour,
    "Per day": rateDay,
    ...weekdayRows(listing),
    "Per week": rateWeek,
    [`Per month (${MONTH_DAYS} days)`]: rateMonth,
  });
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
