import { systemRoutes } from "@peer-rental/core/system";

import { useApiQuery } from "./use-api-query";

/** The server's mode, and its time when last asked. In the demo that can be far from the device's. */
export const useServerStatus = () => useApiQuery(systemRoutes.health, {}, { staleTime: 60_000 });
