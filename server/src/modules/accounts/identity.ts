import type { IdentityCheck, IdentityDocuments } from "@peer-rental/core/accounts";
import { conflict, notFound } from "@peer-rental/core/api";

import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { attachPhotos } from "../media/index.ts";
import type { IdentityCheckRow } from "./tables.ts";
import { announceToStaff, readUser, updateUser } from "./users.ts";

export const toIdentityCheck = (row: IdentityCheckRow): IdentityCheck => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export async function latestIdentityCheck(ctx: Context, userId: string): Promise<IdentityCheck | null> {
  const row = await ctx.db
    .selectFrom("identityChecks")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
  return row ? toIdentityCheck(row) : null;
}

/** Call this in a transaction. */
export async function storeIdentity(
  ctx: Context,
  userId: string,
  documents: IdentityDocuments,
): Promise<IdentityCheck> {
  const { legalName, photos, purpose } = documents;
  if ((await readUser(ctx, userId)).idVerified) throw conflict("Your identity is already verified.");
  const urls = [...new Set(photos)];
  await attachPhotos(ctx, { uploaderId: userId, urls, path: "photos", audience: [], staff: true, personal: true });
  const row = await ctx.db
    .insertInto("identityChecks")
    .values({ id: ctx.newId(), userId, legalName, photos: urls, purpose, createdAt: ctx.clock.now() })
    .onConflict((onePending) => onePending.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => conflict("Your documents are already with our support staff."));
  announceChange(ctx, [userId], ["accounts"]);
  return toIdentityCheck(row);
}

type IdentityDecision = { status: "approved" } | { status: "refused"; reason: string };

/** Call this in a transaction. */
export async function decideIdentity(ctx: Context, id: string, decision: IdentityDecision): Promise<IdentityCheckRow> {
  const check = await ctx.db
    .selectFrom("identityChecks")
    .selectAll()
    .where("id", "=", id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound("identity check"));
  if (check.status !== "pending") throw conflict(`These documents were already ${check.status}.`);

  await ctx.db.updateTable("identityChecks").set(decision).where("id", "=", id).execute();
  if (decision.status === "approved")
    await updateUser(ctx, check.userId, { idVerified: true, ...(check.purpose === "owning" && { isOwner: true }) });
  else announceChange(ctx, [check.userId], ["accounts"]);
  await announceToStaff(ctx);
  return { ...check, ...decision };
}
