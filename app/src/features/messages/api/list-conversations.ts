import { messageRoutes } from "@peer-rental/core/messages";

import { useApiPages } from "@/hooks/use-api-query";
import { keepOnDevice } from "@/lib/kept-queries";

// So that a conversation with queued messages can be opened after an offline start.
keepOnDevice(messageRoutes.list);

export const useConversations = ({ enabled = true } = {}) => useApiPages(messageRoutes.list, {}, { enabled });
