import { accountRoutes } from "@peer-rental/core/accounts";

import { useApiQuery } from "@/hooks/use-api-query";

export const useIdentityCheck = () => useApiQuery(accountRoutes.identity, {});
