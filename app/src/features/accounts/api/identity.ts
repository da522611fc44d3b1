import { accountRoutes } from "@peer-rental/core/accounts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiQuery } from "@/hooks/use-api-query";

export const useIdentityCheck = () => useApiQuery(accountRoutes.identity, {});

export const useSubmitIdentity = () => useApiMutation(accountRoutes.submitIdentity, { quiet: true });
