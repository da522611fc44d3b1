import { serviceRoutes } from "@peer-rental/core/service";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useFinishRecord = () => useApiMutation(serviceRoutes.finish, { refreshes: ["calendar"] });
