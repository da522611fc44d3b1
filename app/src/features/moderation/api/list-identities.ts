import { moderationRoutes } from "@peer-rental/core/moderation";

import { useApiPages } from "@/hooks/use-api-query";

export const useWaitingIdentities = () => useApiPages(moderationRoutes.identities, {});
