import { signInRoutes } from "@peer-rental/core/accounts";

import { useApiMutation } from "@/hooks/use-api-mutation";

// Longer than usual, as the server waits for the mail server or the SMS gateway.
export const useSendCode = () => useApiMutation(signInRoutes.sendCode, { quiet: true, timeoutMs: 30_000 });
