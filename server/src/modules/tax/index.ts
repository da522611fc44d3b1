import { taxRoutes } from "@peer-rental/core/tax";

import { csvDownload } from "../../http/csv.ts";
import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { listRates, removeRate, replaceRates, setRate } from "./rates.ts";
import { taxReport, taxReportCsv } from "./report.ts";

export { withTaxRates } from "./applying.ts";
export { recordTax, releaseRefundedTax } from "./books.ts";
export type { TaxTerms } from "./tables.ts";

export const taxModule: Module = {
  endpoints: [
    endpoint(taxRoutes.list, (ctx, { query }) => listRates(ctx, query)),
    endpoint(taxRoutes.replace, (ctx, { user, body }) => replaceRates(ctx, user.id, body.rates).then(() => body)),
    endpoint(taxRoutes.set, (ctx, { user, body }) => setRate(ctx, user.id, body).then(() => ({}))),
    endpoint(taxRoutes.remove, (ctx, { user, params }) => removeRate(ctx, user.id, params.place).then(() => ({}))),
    endpoint(taxRoutes.report, (ctx, { user, query }) => taxReport(ctx, user.id, query.month)),
    endpoint(taxRoutes.reportFile, async (ctx, { user, query, reply }) => {
      const report = await taxReport(ctx, user.id, query.month);
      return csvDownload(reply, `sales-tax-${report.month}`, taxReportCsv(report));
    }),
  ],
};
