import { moderationRoutes } from "@peer-rental/core/moderation";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useCloseFlag = () => useApiMutation(moderationRoutes.closeFlag, { quiet: true });
