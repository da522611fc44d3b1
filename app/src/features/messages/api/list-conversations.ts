import { messageRoutes } from "@peer-rental/core/messages";

import { useApiPages } from "@/hooks/use-api-query";

export const useConversations = () => useApiPages(messageRoutes.list, {});
