import { QUOTE_DAYS } from "@peer-rental/core/quotes";
import { DAY_MS } from "@peer-rental/core/time";

import { defineJob } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { readUser } from "../accounts/index.ts";
import { tell } from "./telling.ts";

export const newDeadline = (ctx: Context): Date => after(ctx.clock.now(), QUOTE_DAYS * DAY_MS);

const updateOpen = (ctx: Context) =>
  ctx.db.updateTable("quotes").where("status", "in", ["requested", "sent"]).returningAll();

export const expireQuote = defineJob("expire-quote", (ctx, id) =>
  inTransaction(ctx, async (ctx) => {
    const quote = await updateOpen(ctx)
      .set({ status: "expired" })
      .where("id", "=", id)
      .where("expiresAt", "<=", ctx.clock.now())
      .executeTakeFirst();
    if (!quote) return;
    const { displayName } = await readUser(ctx, quote.ownerId);
    const body =
      quote.lines.length > 0
        ? `The quote from ${displayName} has run out. You can ask for a new one.`
        : `${displayName} didn't answer your request within ${QUOTE_DAYS} days.`;
    await tell(ctx, quote, quote.renterId, "Quote expired", body);
  }),
);

/** For an account that is going away, so that nobody is left waiting on it. */
export async function closeQuotesOf(ctx: Context, { userId }: { userId: string }): Promise<void> {
  const closed = await updateOpen(ctx)
    .set({ status: "declined" })
    .where((where) => where("renterId", "=", userId).or("ownerId", "=", userId))
    .execute();
  announceChange(
    ctx,
    closed.flatMap(({ renterId, ownerId }) => [renterId, ownerId]),
    ["quotes"],
  );
}

export async function eraseQuoteText({ db }: Context, { userId }: { userId: string }): Promise<void> {
  await db.updateTable("quotes").set({ request: "" }).where("renterId", "=", userId).execute();
  await db.updateTable("quotes").set({ note: "" }).where("ownerId", "=", userId).execute();
}
