import { receiptRoutes } from "@peer-rental/core/bookings";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { accountDeleted } from "../accounts/index.ts";
import { showBooking } from "../bookings/index.ts";
import { mailReceipt } from "./mailing.ts";
import { printReceipt } from "./printing.ts";
import { setBillTo, showReceipt } from "./showing.ts";

export const receiptsModule: Module = {
  endpoints: [
    endpoint(receiptRoutes.read, (ctx, { user, params }) => showReceipt(ctx, params.id, user)),
    endpoint(receiptRoutes.print, async (ctx, { user, params, reply }) => {
      const { filename, content } = await printReceipt(ctx, await showBooking(ctx, params.id, user), user.id);
      void reply.header("content-disposition", `attachment; filename="${filename}"`);
      return content;
    }),
    endpoint(receiptRoutes.setBillTo, (ctx, { user, params, body }) =>
      setBillTo(ctx, params.id, user.id, body.billTo).then(() => ({})),
    ),
  ],
  jobs: [mailReceipt],
  listeners: [
    accountDeleted.on(async ({ db }, { userId }) => {
      await db.deleteFrom("receiptAddressees").where("renterId", "=", userId).execute();
    }),
  ],
};
