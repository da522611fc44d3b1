import { accountRoutes } from "@peer-rental/core/accounts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { apiQueryOptions } from "@/hooks/use-api-query";
import { queryClient } from "@/lib/query-client";

export const useSaveProfile = () =>
  useApiMutation(accountRoutes.saveProfile, {
    quiet: true,
    refreshes: ["listings", "search"],
    onSuccess: (me) => queryClient.setQueryData(apiQueryOptions(accountRoutes.me, {}).queryKey, me),
  });
