import type { Cents } from "@peer-rental/core/money";
import { type Tariff, dayPriceOn, hasDayPrices } from "@peer-rental/core/pricing";
import type { LocalDate } from "@peer-rental/core/time";

/** The price that a month shows on a day. While every day costs the same, it shows none. */
export function shownPrices(tariff: Tariff, today: LocalDate): (date: LocalDate) => Cents | undefined {
  const differ = hasDayPrices({ ...tariff, datePrices: tariff.datePrices.filter(({ end }) => end >= today) });
  return (date) => (differ && date >= today ? dayPriceOn(tariff, date) : undefined);
}
