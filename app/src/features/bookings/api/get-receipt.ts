import { bookingRoutes } from "@peer-rental/core/bookings";

import { useApiQuery } from "@/hooks/use-api-query";

export const useReceipt = (id: string) => useApiQuery(bookingRoutes.receipt, { params: { id } });
