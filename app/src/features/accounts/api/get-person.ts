import { accountRoutes } from "@peer-rental/core/accounts";

import { useApiQuery } from "@/hooks/use-api-query";

export const usePerson = (id: string) => useApiQuery(accountRoutes.person, { params: { id } });
