import { reportRoutes } from "@peer-rental/core/reports";

import { csvDownload } from "../../http/csv.ts";
import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { yearEarnings } from "./earnings.ts";
import { moneyReport, moneyReportCsv } from "./operator.ts";
import { yearStatement } from "./statement.ts";

export const reportsModule: Module = {
  endpoints: [
    endpoint(reportRoutes.earnings, (ctx, { user, query }) => yearEarnings(ctx, user.id, query.year)),
    endpoint(reportRoutes.statement, async (ctx, { user, query: { year }, reply }) =>
      csvDownload(reply, `statement-${year}`, await yearStatement(ctx, user.id, year)),
    ),
    endpoint(reportRoutes.money, (ctx, { user, query }) => moneyReport(ctx, user.id, query.year)),
    endpoint(reportRoutes.moneyFile, async (ctx, { user, query, reply }) => {
      const report = await moneyReport(ctx, user.id, query.year);
      return csvDownload(reply, `money-${report.year}`, moneyReportCsv(report));
    }),
  ],
};
