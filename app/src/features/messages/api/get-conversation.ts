import { messageRoutes } from "@peer-rental/core/messages";

import { useApiQuery } from "@/hooks/use-api-query";

export const useConversation = (id: string) => useApiQuery(messageRoutes.get, { params: { id } });
