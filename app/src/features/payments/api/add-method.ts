import { paymentRoutes } from "@peer-rental/core/payments";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useAddMethod = () => useApiMutation(paymentRoutes.addMethod, { quiet: true });
