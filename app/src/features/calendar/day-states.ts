import { type Availability, type DayState, dayStates } from "@peer-rental/core/calendar";
import type { LocalDate } from "@peer-rental/core/time";

import type { DayLook } from "@/components/dates/day-cell";
import { type Month, firstDayOf, lastDayOf } from "@/components/dates/months";

const LOOKS: Record<DayState, DayLook> = {
  free: { state: "available" },
  partial: { state: "partly available", dotted: true },
  blocked: { state: "unavailable", struck: true, faded: true },
};

/** How a renter sees the days of one month. */
export function renterLooks(availability: Availability, month: Month): Map<LocalDate, DayLook> {
  const days = dayStates(availability, firstDayOf(month), lastDayOf(month));
  return new Map(days.map(({ date, state }) => [date, LOOKS[state]]));
}
