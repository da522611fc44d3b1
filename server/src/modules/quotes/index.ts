import type { Module } from "../../kernel/module.ts";
import { accountDeleted, accountSuspended } from "../accounts/index.ts";
import { waitingCounts } from "../notices/index.ts";
import { closeQuotesOf, eraseFromQuotes, expireQuote } from "./ending.ts";
import { quoteEndpoints } from "./endpoints.ts";
import { countUnanswered } from "./reads.ts";

export { closeQuotesOf } from "./ending.ts";
export { quoteSubject } from "./reads.ts";

export const quotesModule: Module = {
  endpoints: quoteEndpoints,
  jobs: [expireQuote],
  listeners: [
    waitingCounts.on(async (ctx, { userId }) => ({ MyListings: await countUnanswered(ctx, { ownerId: userId }) })),
    accountSuspended.on(closeQuotesOf),
    accountDeleted.on(eraseFromQuotes),
  ],
};
