import { ledgerRoutes } from "@peer-rental/core/ledger";
import { paymentRoutes } from "@peer-rental/core/payments";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";

export const usePaymentHistory = () => useApiPages(paymentRoutes.history, {});

export const useDebts = () => useApiQuery(paymentRoutes.listDebts, {});

export const usePayDebt = () => useApiMutation(paymentRoutes.payDebt, { quiet: true });

export const useWaitingRefunds = () => useApiQuery(paymentRoutes.listWaitingRefunds, {});

export const useDirectRefund = () => useApiMutation(paymentRoutes.directRefund);

export const useLedger = (id: string) => useApiQuery(ledgerRoutes.entries, { params: { id } });

export const useReconciliation = () => useApiQuery(paymentRoutes.reconcile, {});
