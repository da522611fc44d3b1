import type { UpcomingEarning } from "@peer-rental/core/payouts";

import { defineHook } from "../../kernel/hooks.ts";

type Expected = Omit<UpcomingEarning, "expectedAt"> & { expectedAt: Date | null };

/** Asks what an owner will earn from bookings and sales that are not over yet, and what is held and why. */
export const upcomingEarnings = defineHook<{ ownerId: string }, Expected[]>();
