import { accountRoutes } from "@peer-rental/core/accounts";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useSubmitIdentity = () => useApiMutation(accountRoutes.submitIdentity, { quiet: true });
