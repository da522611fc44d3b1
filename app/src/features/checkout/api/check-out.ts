import { checkoutRoutes } from "@peer-rental/core/checkout";

import { useBookingMove } from "@/features/bookings/api/booking-move";

export const useCheckOut = () => useBookingMove(checkoutRoutes.checkOut);
