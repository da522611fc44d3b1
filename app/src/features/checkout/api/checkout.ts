import { checkoutRoutes } from "@peer-rental/core/checkout";

import { useBookingAction } from "@/features/bookings/api/bookings";

export const useCheckOut = () => useBookingAction(checkoutRoutes.checkOut);
