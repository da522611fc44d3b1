import { serviceRoutes } from "@peer-rental/core/service";

import { useApiPages } from "@/hooks/use-api-query";

export type RecordView = "due" | "history";

export const useServiceRecords = (view: RecordView, listingId?: string) =>
  useApiPages(serviceRoutes.list, { query: { view, listingId } });
