import { trackingRoutes } from "@peer-rental/core/tracking";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useConfigureTracker = () => useApiMutation(trackingRoutes.configure, { quiet: true });
