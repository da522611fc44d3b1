import type { Context } from "../../kernel/context.ts";
import { readUser } from "../accounts/index.ts";
import { timeZoneAt } from "../places/index.ts";

/** Earnings are dated at the owner's home, so that New Year's Eve falls in the right tax year. */
export async function homeZoneOf(ctx: Context, ownerId: string): Promise<string> {
  const { lat, lng } = await readUser(ctx, ownerId);
  return lat === null || lng === null ? "UTC" : timeZoneAt({ lat, lng });
}
