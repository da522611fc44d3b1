import { paymentRoutes } from "@peer-rental/core/payments";

import { useApiQuery } from "@/hooks/use-api-query";

export const useReconciliation = () => useApiQuery(paymentRoutes.reconcile, {});
