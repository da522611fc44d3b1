import { moderationRoutes } from "@peer-rental/core/moderation";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useApproveIdentity = () => useApiMutation(moderationRoutes.approveIdentity);
