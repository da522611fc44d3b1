import { type Page, type PageQuery, conflict, notFound } from "@peer-rental/core/api";
import { FLAG_LABELS, type Flag, needsSettling } from "@peer-rental/core/moderation";

import { mapPage, pageById } from "../../db/paging.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceToStaff, personIn } from "../accounts/index.ts";
import { type Ruling, concerning, recordAdminAction } from "./audit.ts";

const selectFlags = (ctx: Context) =>
  ctx.db
    .selectFrom("flags")
    .selectAll()
    .select([personIn("flags.userId").as("user"), personIn("flags.reporterId").as("reporter")])
    .select([personIn("flags.payerId").as("payer"), personIn("flags.ownerId").as("owner")]);

const toFlag = (row: Omit<Flag, "createdAt"> & { createdAt: Date }): Flag => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export async function listFlags(
  ctx: Context,
  { status, userId, ...page }: PageQuery & { status: Flag["status"]; userId?: string },
): Promise<Page<Flag>> {
  const all = selectFlags(ctx).where("status", "=", status);
  const chosen = userId ? all.where(concerning(userId)) : all;
  return mapPage(await pageById(chosen, page, { oldestFirst: status === "open" }), toFlag);
}

export const readFlag = (ctx: Context, id: string): Promise<Flag> =>
  selectFlags(ctx)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("flag"))
    .then(toFlag);

export const dismissFlag = (ctx: Context, id: string, ruling: Ruling): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    if (needsSettling(await readFlag(ctx, id))) throw conflict("Settle the booking or sale to close this dispute.");
    const { kind, ...subjects } = await ctx.db
      .updateTable("flags")
      .set({ status: "closed", resolution: ruling.reason })
      .where("id", "=", id)
      .where("status", "=", "open")
      .returning(["kind", "userId", "bookingId", "saleId", "listingId", "payerId", "ownerId"])
      .executeTakeFirstOrThrow(() => conflict("This flag is already closed."));
    await recordAdminAction(ctx, { ...ruling, ...subjects, action: `Closed a flag: ${FLAG_LABELS[kind]}` });
    await announceToStaff(ctx);
  });
