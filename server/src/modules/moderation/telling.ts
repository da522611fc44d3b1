import { type ScreenName, appLink } from "@peer-rental/core/links";
import { HOUR_MS } from "@peer-rental/core/time";

import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { announceToStaff } from "../accounts/index.ts";
import { notify } from "../notices/index.ts";

const QUEUES = {
  identities: { screen: "IdentityQueue", title: "An ID is waiting to be checked" },
  claims: { screen: "ClaimQueue", title: "A claim is waiting for a decision" },
  flags: { screen: "FlagQueue", title: "A flag is waiting for support" },
} satisfies Record<string, { screen: ScreenName; title: string }>;

/** While an admin hasn't read the last notice about a queue, a busy one tells them no more often than this. */
const QUIET_MS = HOUR_MS;

/** Call this in the transaction that adds work to a queue. */
export async function tellStaff(ctx: Context, queue: keyof typeof QUEUES): Promise<void> {
  const { screen, title } = QUEUES[queue];
  const link = appLink("Explore", screen);
  const untold = await ctx.db
    .selectFrom("users")
    .select("id as userId")
    .where("isAdmin", "=", true)
    .where("suspendedAt", "is", null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("notices")
            .select("notices.id")
            .whereRef("userId", "=", "users.id")
            .where("read", "=", false)
            .where("link", "=", link)
            .where("notices.createdAt", ">", after(ctx.clock.now(), -QUIET_MS)),
        ),
      ),
    )
    .execute();
  const notice = {
    kind: "action",
    tab: "Explore",
    title,
    body: "Open the queue to see all that waits there.",
    link,
  } as const;
  await notify(ctx, ...untold.map((admin) => ({ ...notice, ...admin })));
  await announceToStaff(ctx);
}
