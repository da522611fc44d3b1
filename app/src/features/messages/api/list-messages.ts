import { messageRoutes } from "@peer-rental/core/messages";

import { useApiPages } from "@/hooks/use-api-query";

import { isStandIn } from "../stand-in";

/** Newest first. */
export const useHistory = (id: string) =>
  useApiPages(messageRoutes.history, { params: { id }, query: { limit: 40 } }, { enabled: !isStandIn(id) });
