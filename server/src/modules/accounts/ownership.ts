import { forbidden } from "@peer-rental/core/api";

import type { Context } from "../../kernel/context.ts";
import { readUser, updateUser } from "./users.ts";

/**
 * Refuses a user whose identity has not been approved, and makes an owner of one who was verified as a renter.
 * `action` ends the sentence: "open a storefront".
 */
export async function assertOwner(ctx: Context, userId: string, action: string): Promise<void> {
  const { idVerified, isOwner } = await readUser(ctx, userId);
  if (!idVerified) throw forbidden(`Verify your identity before you ${action}.`, "not_verified");
  if (!isOwner) await updateUser(ctx, userId, { isOwner: true });
}
