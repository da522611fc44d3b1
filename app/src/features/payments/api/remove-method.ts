import { paymentRoutes } from "@peer-rental/core/payments";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useRemoveMethod = () => useApiMutation(paymentRoutes.removeMethod, { quiet: true });
