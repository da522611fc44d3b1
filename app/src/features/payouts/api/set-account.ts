import { payoutRoutes } from "@peer-rental/core/payouts";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useSetPayoutAccount = (onSuccess: () => void) =>
  useApiMutation(payoutRoutes.setAccount, { quiet: true, refreshes: ["accounts"], onSuccess });
