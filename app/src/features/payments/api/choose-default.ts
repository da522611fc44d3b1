import { paymentRoutes } from "@peer-rental/core/payments";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useChooseDefault = () => useApiMutation(paymentRoutes.chooseDefault);
