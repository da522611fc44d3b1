import { StyleSheet } from "react-native";

import { type Availability, halfHoursOn, rentalTimes, timeOfDay } from "@peer-rental/core/calendar";
import type { TimedSpan, WallTime } from "@peer-rental/core/time";

import { TimeInput } from "@/components/dates/time-input";
import { Fill, Row } from "@/components/ui/stack";

interface RentalTimesProps {
  availability: Availability;
  /** A rental by the day. */
  value: TimedSpan;
  isDelivery?: boolean;
  /** It has been handed over, so only the return is asked for. */
  isOut?: boolean;
  isLive: (span: TimedSpan) => boolean;
  onChange: (span: TimedSpan) => void;
}

/** The renter's pickup and return times. A usual time is left unnamed, so that today's follows the clock. */
export function RentalTimes({ availability, value, isDelivery, isOut, isLive, onChange }: RentalTimesProps) {
  const { rules, now } = availability;
  const chosen = rentalTimes(rules, value, now);
  const usual = rentalTimes(rules, { start: value.start, end: value.end }, now);
  const ends = [
    { field: "pickupTime", moment: "pickup", date: value.start, label: isDelivery ? "Delivery time" : "Pickup time" },
    { field: "returnTime", moment: "due", date: value.end, label: "Return time" },
  ] as const;

  return (
    <Row style={styles.pair}>
      {ends.slice(isOut ? 1 : 0).map(({ field, moment, date, label }) => {
        const spanAt = (time: WallTime): TimedSpan => {
          const { [field]: _, ...rest } = value;
          return time === usual[moment] ? rest : { ...rest, [field]: timeOfDay(time) };
        };
        return (
          <Fill key={field}>
            <TimeInput
              label={label}
              value={chosen[moment]}
              times={[...new Set([usual[moment], ...halfHoursOn(rules, date)])].sort()}
              isLive={(time) => isLive(spanAt(time))}
              onChange={(time) => onChange(spanAt(time))}
            />
          </Fill>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
