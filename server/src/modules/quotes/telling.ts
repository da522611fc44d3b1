import { appLink } from "@peer-rental/core/links";

import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { type NewNotice, notify } from "../notices/index.ts";
import type { QuoteRow } from "./tables.ts";

type News = Pick<NewNotice, "title" | "body" | "kind" | "namedId">;

/** Refreshes the quote for both sides, and sends one of them a notice. */
export async function tell(ctx: Context, quote: QuoteRow, userId: string, news: News): Promise<void> {
  const tab = userId === quote.ownerId ? "MyListings" : "Projects";
  await notify(ctx, { ...news, userId, tab, link: appLink(tab, "Quote", { id: quote.id }) });
  announceChange(ctx, [quote.renterId, quote.ownerId], ["quotes"]);
}
