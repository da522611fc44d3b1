import { moderationRoutes } from "@peer-rental/core/moderation";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";

export const useAccountSearch = (q: string) =>
  useApiPages(moderationRoutes.accounts, { query: { q } }, { keepPrevious: true });

export const useAccountRecord = (id: string) => useApiQuery(moderationRoutes.account, { params: { id } });

export const useSetSuspension = (move: "suspend" | "reinstate") =>
  useApiMutation(moderationRoutes[move], { quiet: true, refreshes: ["bookings", "listings", "search", "payments"] });

export const useWaitingIdentities = () => useApiPages(moderationRoutes.identities, {});

export const useApproveIdentity = () => useApiMutation(moderationRoutes.approveIdentity);

export const useRefuseIdentity = () => useApiMutation(moderationRoutes.refuseIdentity, { quiet: true });
