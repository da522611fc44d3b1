import type { DeliveryOption } from "../listings/index.ts";
import { countOf } from "../text/index.ts";

export const findDeliveryOption = (options: DeliveryOption[], label: string): DeliveryOption | undefined =>
  options.find((option) => option.label === label) ??
  options.find((option) => option.label.toLowerCase() === label.toLowerCase());

/** Why an option can't reach an address that many miles away in a straight line, or null if it can. */
export const deliveryRangeProblem = ({ label, maxMiles }: DeliveryOption, miles: number): string | null =>
  miles <= maxMiles
    ? null
    : `That address is too far: "${label}" reaches ${countOf(maxMiles, "mile")}. Choose pickup or another address.`;
