import { accountRoutes } from "@peer-rental/core/accounts";

import { useApiQuery } from "@/hooks/use-api-query";
import { keepOnDevice } from "@/lib/kept-queries";

keepOnDevice(accountRoutes.me);

export const useMeQuery = () => useApiQuery(accountRoutes.me, {}, { staleTime: 60_000 });

/** The signed-in user. For use inside `SessionGate`, which has loaded them. */
export function useMe() {
  const { data } = useMeQuery();
  if (!data) throw new Error("useMe was called outside SessionGate");
  return data;
}
