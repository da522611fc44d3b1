import { z } from "zod";

import { defineRoute, idParams } from "../api/index.ts";
import { ledgerEntrySchema, subjectTotalsSchema } from "./entries.ts";

export const ledgerRoutes = {
  entries: defineRoute({
    method: "GET",
    path: "/admin/ledger/:id",
    topic: "payments",
    summary: "Read the ledger entries of a booking or a sale",
    access: "admin",
    params: idParams,
    response: z.object({ entries: z.array(ledgerEntrySchema), totals: subjectTotalsSchema }),
  }),
};
