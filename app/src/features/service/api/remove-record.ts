import { serviceRoutes } from "@peer-rental/core/service";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useRemoveRecord = () => useApiMutation(serviceRoutes.remove, { refreshes: ["calendar"] });
