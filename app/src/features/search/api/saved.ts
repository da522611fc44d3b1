import { savedRoutes } from "@peer-rental/core/search";

import { useIsVisitor } from "@/features/accounts/visit";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { apiQueryOptions, useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { queryClient } from "@/lib/query-client";

export const useSavedListings = () => useApiPages(savedRoutes.list, { query: {} });

export function useSaved(id: string) {
  const input = { params: { id } };
  const { data } = useApiQuery(savedRoutes.check, input, { enabled: !useIsVisitor() });
  const show = (saved: boolean) =>
    queryClient.setQueryData(apiQueryOptions(savedRoutes.check, input).queryKey, { saved });
  const save = useApiMutation(savedRoutes.save, { onSuccess: () => show(true) });
  const forget = useApiMutation(savedRoutes.forget, { onSuccess: () => show(false) });
  const isSaved = save.isPending || (!forget.isPending && data?.saved === true);
  return { isSaved, save: () => save.mutate(input), forget: () => forget.mutate(input) };
}
