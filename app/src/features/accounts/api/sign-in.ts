import { signInRoutes } from "@peer-rental/core/accounts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { switchSession } from "@/lib/session";

export const useRedeemCode = () =>
  useApiMutation(signInRoutes.signIn, { quiet: true, onSuccess: ({ token }) => switchSession(token) });
