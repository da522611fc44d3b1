import { idSchema } from "@peer-rental/core/api";
import { MINUTE_MS } from "@peer-rental/core/time";

import { defineChore, defineJob, schedule } from "../../jobs/job.ts";
import { releaseIfUnclaimed } from "./holds.ts";
import { FOLLOW_UP, followUpOn, readOperation, selectOperations } from "./operations.ts";
import { inPaymentTransaction, performOperations, refresh } from "./perform.ts";

/** Finishes what a timeout or a crash left open, and watches bank transfers until they can no longer come back. */
export const followUp = defineJob(FOLLOW_UP.kind, async (ctx, id) => {
  const found = await readOperation(ctx, id);
  if (found.kind !== "hold" && found.kind !== "release" && ["pending", "succeeded"].includes(found.status)) {
    await refresh(ctx, found);
    return;
  }

  await performOperations(ctx, [found]);
  if (!found.claimBy) return;
  const hold = await readOperation(ctx, id);
  if (!hold.claimBy || hold.releasing || hold.status === "declined") return;
  if (hold.claimBy <= ctx.clock.now()) await inPaymentTransaction(ctx, (ctx) => releaseIfUnclaimed(ctx, hold));
  else if (hold.status === "succeeded") await schedule(ctx, followUpOn(hold, hold.claimBy));
});

/** A notice only says where to look. The state is always fetched afresh, so their order and number don't matter. */
export const readNotices = defineChore("payments.read-notices", MINUTE_MS, async (ctx) => {
  const provider = ctx.providers.payments;
  for (let notices = await provider.notices(); notices.length > 0; notices = await provider.notices()) {
    const ourKeys = notices.map(({ key }) => key).filter((key) => idSchema.safeParse(key).success);
    const operations = ourKeys.length > 0 ? await selectOperations(ctx).where("id", "in", ourKeys).execute() : [];
    const unanswered = new Set<string>();
    for (const operation of operations) if (!(await refresh(ctx, operation))) unanswered.add(operation.id);

    await provider.acknowledge(notices.filter(({ key }) => !unanswered.has(key)).map(({ id }) => id));
    if (unanswered.size > 0) return;
  }
});
