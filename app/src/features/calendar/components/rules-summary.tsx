import { DEFAULT_RULES, type RentalRules } from "@peer-rental/core/calendar";
import { countOf } from "@peer-rental/core/text";
import { describeClock } from "@peer-rental/core/time";

import { WEEKDAYS } from "@/components/dates/months";
import { Muted } from "@/components/ui/typography";

/** The rules that a renter would otherwise find out by being refused. */
export function RulesSummary({ rules }: { rules: RentalRules }) {
  const closed = WEEKDAYS.filter((_, weekday) => !rules.handoverDays.includes(weekday));
  const sentences = [
    `Pickup from ${describeClock(rules.pickupTime)}, return by ${describeClock(rules.returnTime)}, local time.`,
    ...WEEKDAYS.map((name, weekday) => {
      const hours = rules.handoverDays.includes(weekday) && rules.weekdayHours[weekday];
      return hours && `${name}s ${describeClock(hours.from)} to ${describeClock(hours.until)}.`;
    }),
    closed.length > 0 && `No pickups or returns on ${closed.map((weekday) => `${weekday}s`).join(", ")}.`,
    rules.minDays && rules.minDays > 1 && `At least ${countOf(rules.minDays, "day")}.`,
    rules.maxDays < DEFAULT_RULES.maxDays && `At most ${countOf(rules.maxDays, "day")}.`,
    rules.noticeHours > 0 && `Needs ${countOf(rules.noticeHours, "hour")} of notice.`,
  ];
  return <Muted variant="bodySmall">{sentences.filter(Boolean).join(" ")}</Muted>;
}
