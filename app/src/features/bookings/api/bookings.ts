import type { Route, Topic } from "@peer-rental/core/api";
import { type Booking, type Segment, bookingRoutes } from "@peer-rental/core/bookings";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { findLoadedItem, useApiPages, useApiQuery } from "@/hooks/use-api-query";

export const useBookings = (segment: Segment) => useApiPages(bookingRoutes.list, { query: { segment } });

export const useBooking = (id: string) =>
  useApiQuery(
    bookingRoutes.read,
    { params: { id } },
    { placeholderData: () => findLoadedItem(bookingRoutes.list, id) },
  );

/** The requests and changes that approving this booking, or its change, would end. Undefined unless the viewer may. */
export function useRivals({ id, actions, side, change }: Booking) {
  const enabled = actions.includes("approve") || (side === "owner" && change?.by === "renter");
  const { data } = useApiQuery(bookingRoutes.rivals, { params: { id } }, { enabled });
  return enabled ? data : undefined;
}

export const useExtensionPrice = (id: string, newEnd: string | undefined, lineId: string | undefined) =>
  useApiQuery(
    bookingRoutes.priceExtension,
    { params: { id }, query: { newEnd: newEnd ?? "", lineId } },
    { enabled: newEnd !== undefined },
  );

const TOUCHED: Topic[] = ["bookings", "calendar", "claims", "moderation", "payments", "payouts", "projects"];

/** An action can shift dates and money at once, so all of that is fetched again. The caller shows any failure. */
export const useBookingAction = <R extends Route>(route: R) =>
  useApiMutation(route, { refreshes: TOUCHED, quiet: true });
