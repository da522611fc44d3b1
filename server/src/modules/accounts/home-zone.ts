import type { Context } from "../../kernel/context.ts";
import { timeZoneAt } from "../places/index.ts";
import { readUser } from "./users.ts";

/** Reports are dated at their reader's home, so that New Year's Eve falls in the right tax year. */
export async function homeZoneOf(ctx: Context, userId: string): Promise<string> {
  const { lat, lng } = await readUser(ctx, userId);
  return lat === null || lng === null ? "UTC" : timeZoneAt({ lat, lng });
}
