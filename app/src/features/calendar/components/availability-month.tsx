import { useState } from "react";

import { type ListingCalendar, lastStartDate } from "@peer-rental/core/calendar";
import { type LocalDate, dateOf } from "@peer-rental/core/time";

import { MonthPager } from "@/components/dates/month-pager";
import { monthOf } from "@/components/dates/months";
import { Loaded } from "@/components/screens/loaded";
import { Column } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";

import { useAvailability } from "../api/calendars";
import { shownPrices } from "../day-prices";
import { renterLooks } from "../day-states";
import { MonthSkeleton } from "../skeleton/month-skeleton";
import { RulesSummary } from "./rules-summary";

function Months({ availability, tariff }: Pick<ListingCalendar, "availability" | "tariff">) {
  const today = dateOf(availability.now);
  const latest = lastStartDate(availability);
  const [month, setMonth] = useState(monthOf(today));
  const looks = renterLooks(availability, month);
  const priceOn = shownPrices(tariff, today);

  function lookOf(date: LocalDate) {
    if (date < today || date > latest) return { faded: true, state: date < today ? "past" : "too far ahead" };
    const look = looks.get(date);
    return { ...look, live: !look?.struck, price: priceOn(date) };
  }

  return (
    <Column gap={4}>
      <MonthPager month={month} today={today} earliest={today} latest={latest} lookOf={lookOf} onTurn={setMonth} />
      <Muted variant="bodySmall">Circled days are free, dotted ones are partly free, and crossed ones are taken.</Muted>
      <RulesSummary rules={availability.rules} />
    </Column>
  );
}

/** When a listing is free, for its page. */
export const AvailabilityMonth = ({ listingId }: { listingId: string }) => (
  <Loaded query={useAvailability(listingId)} skeleton={<MonthSkeleton />}>
    {({ availability, tariff }) => <Months {...{ availability, tariff }} />}
  </Loaded>
);
