import { serviceRoutes } from "@peer-rental/core/service";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useScheduleRecord = () => useApiMutation(serviceRoutes.schedule, { quiet: true, refreshes: ["calendar"] });
