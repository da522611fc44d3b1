import { serviceRoutes } from "@peer-rental/core/service";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages } from "@/hooks/use-api-query";

export type RecordView = "due" | "history";

export const useServiceRecords = (view: RecordView, listingId?: string) =>
  useApiPages(serviceRoutes.list, { query: { view, listingId } });

export const useScheduleRecord = () => useApiMutation(serviceRoutes.schedule, { quiet: true, refreshes: ["calendar"] });

export const useChangeRecord = () => useApiMutation(serviceRoutes.change, { quiet: true, refreshes: ["calendar"] });

export const useFinishRecord = () => useApiMutation(serviceRoutes.finish, { refreshes: ["calendar"] });

export const useRemoveRecord = () => useApiMutation(serviceRoutes.remove, { refreshes: ["calendar"] });
