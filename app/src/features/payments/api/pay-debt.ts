import { paymentRoutes } from "@peer-rental/core/payments";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const usePayDebt = () => useApiMutation(paymentRoutes.payDebt, { quiet: true });
