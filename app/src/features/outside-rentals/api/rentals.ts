import type { RouteInput } from "@peer-rental/core/api";
import { outsideRentalRoutes as routes } from "@peer-rental/core/outside-rentals";

import { confirmKnockOns } from "@/features/calendar/api/requests";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiQuery } from "@/hooks/use-api-query";
import { callApi } from "@/lib/api-client";

export const useOutsideRental = (id: string) => useApiQuery(routes.read, { params: { id } });

export const useRecordOutsideRental = () => useApiMutation(routes.record, { quiet: true, refreshes: ["bookings"] });

export const useChangeOutsideRental = () => useApiMutation(routes.change, { quiet: true, refreshes: ["bookings"] });

export const useMarkOutsideRental = (action: "handover" | "return") => useApiMutation(routes[action], { quiet: true });

export const useRemoveOutsideRental = () => useApiMutation(routes.remove);

/** Warns if these dates would decline requests, and says whether to go on. */
export const confirmOutsideDates = async (input: RouteInput<typeof routes.preview>): Promise<boolean> =>
  confirmKnockOns(await callApi(routes.preview, input), "save");
