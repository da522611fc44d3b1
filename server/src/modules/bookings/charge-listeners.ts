import { defineJob, schedule } from "../../jobs/job.ts";
import type { Context } from "../../kernel/context.ts";
import { deletionBlockers } from "../accounts/index.ts";
import { methodDependents, outcomeOf, outcomesRecorded, performOperations } from "../payments/index.ts";
import { bookingLife } from "./table.ts";

/** A job, because a debt's payment is recorded without the locks of the booking that the debt came from. */
export const collectJob = defineJob("bookings.collect-charge", async (ctx, subject) => {
  const [bookingId = "", chargeId = ""] = subject.split("/");
  await performOperations(ctx, await bookingLife.run(ctx, bookingId, "collectCharge", { by: "system", chargeId }));
});

const selectOpenCharges = ({ db }: Context) =>
  db
    .selectFrom("extraCharges as charge")
    .innerJoin("bookings", "bookings.id", "charge.bookingId")
    .select("bookings.title")
    .where("charge.status", "in", ["requested", "disputed", "confirming"])
    .limit(1);

export const chargeListeners = [
  outcomesRecorded.on(async (ctx, operations) => {
    const repayments = operations.filter(
      (operation) => operation.purpose === "debt" && outcomeOf(operation) === "succeeded",
    );
    for (const { subjectId } of repayments) {
      const repaid = await ctx.db
        .selectFrom("extraCharges")
        .select(["id", "bookingId"])
        .where((where) => where.and({ status: "owed", chargeId: subjectId }))
        .execute();
      await schedule(ctx, ...repaid.map(({ id, bookingId }) => ({ job: collectJob, subject: `${bookingId}/${id}` })));
    }
  }),

  methodDependents.on(async (ctx, { methodId }) => {
    const open = await selectOpenCharges(ctx).where("bookings.methodId", "=", methodId).executeTakeFirst();
    return open ? `An extra charge for ${open.title} is still open. You can remove it once that is settled.` : null;
  }),

  deletionBlockers.on(async (ctx, { userId }) => {
    const open = await selectOpenCharges(ctx)
      .where((where) => where("renterId", "=", userId).or("ownerId", "=", userId))
      .executeTakeFirst();
    return open ? `An extra charge for ${open.title} is still open.` : null;
  }),
];
