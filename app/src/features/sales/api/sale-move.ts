import { type SaleAction, saleRoutes } from "@peer-rental/core/sales";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useSaleMove = <Action extends SaleAction>(action: Action, { quiet = false } = {}) =>
  useApiMutation(saleRoutes[action], { quiet, refreshes: ["listings", "search", "payments", "payouts", "moderation"] });
