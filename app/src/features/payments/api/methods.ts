import { paymentRoutes } from "@peer-rental/core/payments";
import { useApiQuery } from "@/hooks/use-api-query";
import { useApiMutation } from "@/hooks/use-api-mutation";


export const usePaymentMethods = () => useApiQuery(paymentRoutes.listMethods, {});



export const useAddMethod = () => useApiMutation(paymentRoutes.addMethod, { quiet: true });



export const useChooseDefault = () => useApiMutation(paymentRoutes.chooseDefault);



export const useRemoveMethod = () => useApiMutation(paymentRoutes.removeMethod, { quiet: true });
