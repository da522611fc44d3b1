import type { CartItem } from "@peer-rental/core/projects";
import { describeTime, hasTime } from "@peer-rental/core/time";

/** `Pickup at 9:00 AM, back by 6:00 PM`. A rental by the hour already has its times in its dates. */
export function describeHandover({ start, pickup, due, deliveryLabel }: CartItem): string {
  const way = deliveryLabel === null ? "Pickup" : "Delivery";
  return hasTime(start) ? way : `${way} at ${describeTime(pickup)}, back by ${describeTime(due)}`;
}

export const describeDestination = ({ deliveryAddress, deliveryZip }: CartItem): string =>
  [deliveryAddress, deliveryZip].filter(Boolean).join(", ");
