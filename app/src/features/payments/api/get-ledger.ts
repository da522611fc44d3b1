import { ledgerRoutes } from "@peer-rental/core/ledger";

import { useApiQuery } from "@/hooks/use-api-query";

export const useLedger = (id: string) => useApiQuery(ledgerRoutes.entries, { params: { id } });
