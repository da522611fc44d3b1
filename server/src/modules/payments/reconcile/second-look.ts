import type { Difference } from "@peer-rental/core/payments";
import { HOUR_MS } from "@peer-rental/core/time";

import { anyId } from "../../../db/schema.ts";
import { after } from "../../../kernel/clock.ts";
import type { Context } from "../../../kernel/context.ts";
import { subjectOf } from "../../ledger/index.ts";
import { isOperationId } from "../operations.ts";
import { readLines } from "../statement.ts";
import { type Line, cashOf, describeSides, effectOf, selectOurLines } from "./lines.ts";
import type { Pair } from "./pairs.ts";

/** An attempt that is still unanswered after this long is a difference. */
const OVERDUE_MS = HOUR_MS;

const readWithCircumstances = (ctx: Context, keys: string[]) =>
  selectOurLines(ctx)
    .leftJoin("paymentOperations as parent", "parent.id", "op.parentId")
    .select(["op.subjectType", "op.subjectId", "op.createdAt", "op.destination", "parent.status as parentStatus"])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom("paymentOperations as child")
          .select("child.id")
          .whereRef("child.subjectId", "=", "op.subjectId")
          .whereRef("child.parentId", "=", "op.id")
          .where("child.status", "=", "open"),
      ).as("hasOpenChild"),
    )
    .where("op.id", "=", anyId(keys.filter(isOperationId)))
    .execute();

type OurLine = Awaited<ReturnType<typeof readWithCircumstances>>[number];

const isAwaited = ({ status, createdAt, parentStatus, destination }: OurLine, now: Date) =>
  status === "open" && (createdAt > after(now, -OVERDUE_MS) || parentStatus === "pending" || destination === "asked");

/** An unanswered capture or release explains a hold that has ended only at the provider. */
const isEnding = (ours: OurLine, theirs?: Line) =>
  ours.isHeld && ours.hasOpenChild && effectOf({ ...ours, isHeld: false }) === effectOf(theirs);

const byKey = <Row extends Line>(lines: Row[]) => new Map(lines.map((line) => [line.key, line]));

/**
 * The first pass reads the two sides at different moments, so a mismatch may only be a payment in progress. This reads
 * the provider again, and then our side. If our side has not changed since the first pass, it was the same while the
 * provider answered, so a mismatch is real.
 */
export async function takeSecondLook(ctx: Context, suspects: Pair[]) {
  const found = { differences: [] as Difference[], compared: 0, inFlight: 0, cashGap: 0 };
  if (suspects.length === 0) return found;
  const keys = suspects.map(({ key }) => key);
  const theirLines = byKey(await readLines(ctx, { keys }));
  const ourLines = byKey(await readWithCircumstances(ctx, keys));

  for (const { key, ours: atFirst } of suspects) {
    const [ours, theirs] = [ourLines.get(key), theirLines.get(key)];
    const sides = describeSides(ours, theirs);
    const agree = sides.ours === sides.theirs || (ours && isEnding(ours, theirs));
    const isMoving = !agree && (effectOf(ours) !== effectOf(atFirst) || (ours && isAwaited(ours, ctx.clock.now())));
    if (ours) found[isMoving ? "inFlight" : "compared"] += 1;
    if (agree || isMoving) continue;
    found.differences.push({ key, subject: ours ? subjectOf(ours) : null, ...sides });
    found.cashGap += cashOf(theirs) - cashOf(ours);
  }
  return found;
}
