import { storefrontRoutes } from "@peer-rental/core/storefronts";

import { useApiQuery } from "@/hooks/use-api-query";

export const useOwnStorefront = () => useApiQuery(storefrontRoutes.own, {});
