import type { OpenRequest, RentalTimes } from "@peer-rental/core/calendar";

import { defineHook } from "../../kernel/hooks.ts";

export type RequestedLine = OpenRequest & RentalTimes;

/** Asks for the lines, on these listings, of bookings that wait for the owner's answer. */
export const openRequests = defineHook<{ listingIds: string[] }, RequestedLine[]>();

/** The owner blocked time that these requests want, so they must be declined. The blocked listings are locked. */
export const requestsBlocked = defineHook<{ bookingIds: string[] }>();
