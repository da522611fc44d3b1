import { serviceRoutes } from "@peer-rental/core/service";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useChangeRecord = () => useApiMutation(serviceRoutes.change, { quiet: true, refreshes: ["calendar"] });
