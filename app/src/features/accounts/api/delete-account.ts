import { accountRoutes } from "@peer-rental/core/accounts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { leaveSession } from "@/lib/session";

export const useDeleteAccount = () => useApiMutation(accountRoutes.remove, { quiet: true, onSuccess: leaveSession });
