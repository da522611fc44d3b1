import type { Route, Topic } from "@peer-rental/core/api";

import { useApiMutation } from "@/hooks/use-api-mutation";

const TOUCHED: Topic[] = ["bookings", "calendar", "claims", "moderation", "payments", "payouts", "projects"];

/** A move can shift dates and money at once, so all of that is fetched again. The caller shows any failure. */
export const useBookingMove = <R extends Route>(route: R) => useApiMutation(route, { refreshes: TOUCHED, quiet: true });
