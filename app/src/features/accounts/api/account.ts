import { type User, accountRoutes } from "@peer-rental/core/accounts";
import { placeRoutes, zipSchema } from "@peer-rental/core/places";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { apiQueryOptions, useApiQuery } from "@/hooks/use-api-query";
import { keepOnDevice } from "@/lib/kept-queries";
import { queryClient } from "@/lib/query-client";
import { leaveSession } from "@/lib/session";

import { useIsVisitor } from "../visit";

keepOnDevice(accountRoutes.me);

/** A visitor has no `data`. */
export const useMeQuery = () => useApiQuery(accountRoutes.me, {}, { staleTime: 60_000, enabled: !useIsVisitor() });

/** The signed-in user. For use inside `SessionGate`, which has loaded them. */
export function useMe() {
  const { data } = useMeQuery();
  if (!data) throw new Error("useMe was called outside SessionGate");
  return data;
}

export const usePerson = (id: string) => useApiQuery(accountRoutes.person, { params: { id } });

const showAtOnce = (me: User) => queryClient.setQueryData(apiQueryOptions(accountRoutes.me, {}).queryKey, me);

export const useSaveProfile = () =>
  useApiMutation(accountRoutes.saveProfile, {
    quiet: true,
    refreshes: ["listings", "search"],
    onSuccess: showAtOnce,
  });

export const useAddContact = () =>
  useApiMutation(accountRoutes.addContact, { quiet: true, refreshes: ["notices"], onSuccess: showAtOnce });

export const useRemoveContact = () =>
  useApiMutation(accountRoutes.removeContact, { refreshes: ["notices"], onSuccess: showAtOnce });

export const useConsent = () => useApiQuery(accountRoutes.consent, {});

export const useGiveConsent = () => useApiMutation(accountRoutes.giveConsent);

export const useDeleteAccount = () => useApiMutation(accountRoutes.remove, { quiet: true, onSuccess: leaveSession });

export function useZipPlace(typed: string) {
  const zip = zipSchema.safeParse(typed).data;
  return useApiQuery(
    placeRoutes.lookUp,
    { params: { zip: zip ?? "" } },
    { enabled: Boolean(zip), staleTime: Infinity },
  );
}
