import { MINUTE_MS } from "@peer-rental/core/time";

import { anyId } from "../../db/schema.ts";
import { defineChore, defineJob, schedule } from "../../jobs/job.ts";
import type { Context } from "../../kernel/context.ts";
import { UNKNOWN, lookUpAll } from "./ask.ts";
import { releaseIfUnclaimed } from "./holds.ts";
import { FOLLOW_UP, followUpOn, isOperationId, readOperation, selectOperations } from "./operations.ts";
import { type Heard, isNews } from "./outcomes.ts";
import { performOperations, recordAnswers, refresh } from "./perform.ts";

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
  if (hold.claimBy <= ctx.clock.now()) await performOperations(ctx, await releaseIfUnclaimed(ctx, hold));
  else if (hold.status === "succeeded") await schedule(ctx, followUpOn(hold, hold.claimBy));
});

/** One that can't be recorded now is left to its own job, which keeps trying, so that it holds up no other. */
async function recordAlone(ctx: Context, news: Heard): Promise<void> {
  try {
    await recordAnswers(ctx, [news]);
  } catch (err) {
    await schedule(ctx, followUpOn(news.operation));
    ctx.log.error(
      { err, operationId: news.operation.id },
      "news of a payment was not recorded and will be tried again",
    );
  }
}

/**
 * A notice only says where to look. The state is always fetched afresh, so their order and number don't matter. A page
 * of them takes one look-up, and only an operation that has changed takes a transaction.
 */
export const readNotices = defineChore("payments.read-notices", MINUTE_MS, async (ctx) => {
  const provider = ctx.providers.payments;
  for (let notices = await provider.notices(); notices.length > 0; notices = await provider.notices()) {
    const ourKeys = notices.map(({ key }) => key).filter(isOperationId);
    const operations = await selectOperations(ctx).where("id", "=", anyId(ourKeys)).orderBy("id").execute();
    const answers = await lookUpAll(ctx, operations);
    const heard = operations.map((operation, index) => ({ operation, verdict: answers[index] ?? UNKNOWN }));
    for (const news of heard.filter(isNews)) await recordAlone(ctx, news);

    const unanswered = new Set(
      heard.filter(({ verdict }) => verdict.status === "unknown").map(({ operation }) => operation.id),
    );
    const read = notices.filter(({ key }) => !unanswered.has(key));
    if (read.length === 0) return;
    await provider.acknowledge(read.map(({ id }) => id));
  }
});
