import { accountRoutes } from "@peer-rental/core/accounts";
import { useApiQuery } from "@/hooks/use-api-query";
import { useApiMutation } from "@/hooks/use-api-mutation";


export const useIdentityCheck = () => useApiQuery(accountRoutes.identity, {});



export const useSubmitIdentity = () => useApiMutation(accountRoutes.submitIdentity, { quiet: true });
