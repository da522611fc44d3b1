import { feedRoutes } from "@peer-rental/core/calendar";

import { useApiQuery } from "@/hooks/use-api-query";

export const useFeedAddresses = (id: string) => useApiQuery(feedRoutes.addresses, { params: { id } });
