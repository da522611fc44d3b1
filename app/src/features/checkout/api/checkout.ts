import { checkoutRoutes } from "@peer-rental/core/checkout";

import { useBookingMove } from "@/features/bookings/api/bookings";

export const useCheckOut = () => useBookingMove(checkoutRoutes.checkOut);
