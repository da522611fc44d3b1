import { paymentRoutes } from "@peer-rental/core/payments";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiQuery } from "@/hooks/use-api-query";

export const usePaymentMethods = () => useApiQuery(paymentRoutes.listMethods, {});

export const useAddMethod = () => useApiMutation(paymentRoutes.addMethod, { quiet: true });

export const useChooseDefault = () => useApiMutation(paymentRoutes.chooseDefault);

export const useRemoveMethod = () => useApiMutation(paymentRoutes.removeMethod, { quiet: true });

export const useOpenEntryPage = () => useApiMutation(paymentRoutes.openEntryPage, { quiet: true });
