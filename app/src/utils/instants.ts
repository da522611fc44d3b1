import dayjs from "dayjs";

/** When something happened, on the device's clock. Rental dates are wall-clock values: see `describeSpan`. */
export const describeInstant = (instant: string): string => dayjs(instant).format("MMM D, h:mm A");

export const describeDay = (instant: string): string => dayjs(instant).format("MMM D, YYYY");

/** The date on the device's clock, for choices that belong to no listing and so have no zone of their own. */
export const deviceDateOf = (instant: string): string => dayjs(instant).format("YYYY-MM-DD");

export const describeTimeOfDay = (instant: string): string => dayjs(instant).format("h:mm A");
