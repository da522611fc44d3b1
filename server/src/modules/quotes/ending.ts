import { FORMER_MEMBER } from "@peer-rental/core/accounts";
import { QUOTE_DAYS } from "@peer-rental/core/quotes";
import { DAY_MS } from "@peer-rental/core/time";

import { defineJob } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { readUser } from "../accounts/index.ts";
import { renameProject } from "../projects/index.ts";
import { tell } from "./telling.ts";

const REMOVED_REQUEST = "This request was removed with its writer's account.";

export const projectNameFor = (ownerName: string): string => `Quote from ${ownerName}`;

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
    await tell(ctx, quote, quote.renterId, { title: "Quote expired", body, namedId: quote.ownerId });
  }),
);

/** Ends a user's open quotes, or only those with one other person, so that nobody is left waiting on them. */
export async function closeQuotesOf(
  ctx: Context,
  { userId, otherId }: { userId: string; otherId?: string },
): Promise<void> {
  const parties = otherId ? [userId, otherId] : [userId];
  const closed = await updateOpen(ctx)
    .set({ status: "expired", expiresAt: ctx.clock.now() })
    .where((where) => where.and(parties.map((id) => where("renterId", "=", id).or("ownerId", "=", id))))
    .execute();
  for (const quote of closed) {
    const waitingId = quote.ownerId === userId ? quote.renterId : quote.ownerId;
    await tell(ctx, quote, waitingId, { title: "Quote closed", body: "The other person is no longer available." });
  }
}

/** Removes what a deleted user wrote, and their name from the projects that their quotes filled. */
export async function eraseFromQuotes(ctx: Context, { userId }: { userId: string }): Promise<void> {
  const { db } = ctx;
  await db.updateTable("quotes").set({ request: REMOVED_REQUEST }).where("renterId", "=", userId).execute();
  await db.updateTable("quotes").set({ note: "" }).where("ownerId", "=", userId).execute();
  const named = await db
    .selectFrom("quotes")
    .innerJoin("projects", "projects.id", "quotes.projectId")
    .select(["projects.id", "projects.renterId"])
    .where("quotes.ownerId", "=", userId)
    .where("projects.name", "like", projectNameFor("%"))
    .execute();
  for (const { id, renterId } of named) await renameProject(ctx, renterId, id, projectNameFor(FORMER_MEMBER));
}
