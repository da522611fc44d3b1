import { checkoutRoutes } from "@peer-rental/core/checkout";

import { useBookingAction } from "@/features/bookings/api/bookings";
import { useApiPages } from "@/hooks/use-api-query";

export const useCheckOut = () => useBookingAction(checkoutRoutes.checkOut);

export const useProjectBookings = (id: string) => useApiPages(checkoutRoutes.ofProject, { params: { id } });
