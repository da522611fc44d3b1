import { paymentRoutes } from "@peer-rental/core/payments";

import { useApiPages } from "@/hooks/use-api-query";

export const usePaymentHistory = () => useApiPages(paymentRoutes.history, {});
