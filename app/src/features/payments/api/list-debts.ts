import { paymentRoutes } from "@peer-rental/core/payments";

import { useApiQuery } from "@/hooks/use-api-query";

export const useDebts = () => useApiQuery(paymentRoutes.listDebts, {});
