import { forbidden } from "@peer-rental/core/api";

import type { Context } from "../../kernel/context.ts";
import { readUser } from "./users.ts";

/** Refuses a user whose identity has not been approved. `action` ends the sentence: "open a storefront". */
export async function assertOwner(ctx: Context, userId: string, action: string): Promise<void> {
  const { idVerified } = await readUser(ctx, userId);
  if (!idVerified) throw forbidden(`Verify your identity before you ${action}.`, "not_verified");
}
