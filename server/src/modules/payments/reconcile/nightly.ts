import { countOf } from "@peer-rental/core/text";
import { HOUR_MS } from "@peer-rental/core/time";

import { readState, writeState } from "../../../db/app-state.ts";
import { anyId } from "../../../db/schema.ts";
import { type Job, defineChore } from "../../../jobs/job.ts";
import { after } from "../../../kernel/clock.ts";
import type { Context } from "../../../kernel/context.ts";
import { raiseFlag } from "../../moderation/index.ts";
import { isOperationId, selectOperations } from "../operations.ts";
import { refresh } from "../perform.ts";
import { reconcile } from "./index.ts";

const LAST_NIGHT = "payments.reconciled-on";
/** 08:00 UTC is night in all of the states. */
const NIGHT_STARTS_MS = 8 * HOUR_MS;

/** A difference may be news whose notice was lost, such as a dispute. That is fetched before anyone is troubled. */
async function lastingDifferences(ctx: Context) {
  const { differences } = await reconcile(ctx);
  if (differences.length === 0) return differences;
  const keys = differences.map(({ key }) => key).filter(isOperationId);
  const answered = await selectOperations(ctx)
    .where("id", "=", anyId(keys))
    .where("status", "in", ["pending", "succeeded"])
    .execute();
  for (const operation of answered) await refresh(ctx, operation);
  return (await reconcile(ctx)).differences;
}

export const reconcileNightly: Job = {
  ...defineChore("payments.reconcile", HOUR_MS, async (ctx) => {
    const night = after(ctx.clock.now(), -NIGHT_STARTS_MS).toISOString().slice(0, 10);
    if ((await readState(ctx.db, LAST_NIGHT)) === night) return;
    const { length } = await lastingDifferences(ctx);
    if (length > 0) {
      const reason = `The nightly check found ${countOf(length, "difference")} from the processor's books. Open Reconciliation.`;
      await raiseFlag(ctx, { kind: "payment", rule: "reconciliation", reason });
    }
    await writeState(ctx.db, LAST_NIGHT, night);
  }),
  isSlow: true,
};
