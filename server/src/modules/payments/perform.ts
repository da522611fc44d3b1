import { type Context, afterCommit, inTransaction } from "../../kernel/context.ts";
import { UNKNOWN, type Verdict, lookUp, send } from "./ask.ts";
import { outcomeOf, readOperation, subjectOperations } from "./operations.ts";
import { type Heard, isNews, lookAgainLater, writeOutcomes } from "./outcomes.ts";
import type { Operation } from "./tables.ts";

/** Sends those that are still open. What is heard counts for nothing until `recordAnswers` has committed it. */
export const sendOperations = (ctx: Context, operations: Operation[]): Promise<Heard[]> =>
  Promise.all(
    operations.map(async (operation) => ({
      operation,
      verdict: operation.status === "open" ? await decide(ctx, operation) : ({ status: "waiting" } as const),
    })),
  );

export const performOperations = async (ctx: Context, operations: Operation[]): Promise<Operation[]> =>
  recordAnswers(ctx, await sendOperations(ctx, operations));

/** For operations that the caller's transaction has recorded, since the provider is never called inside one. */
export function performAfterCommit(ctx: Context, operations: Operation[]): void {
  if (!ctx.db.isTransaction) throw new Error("Outside a transaction, use performOperations.");
  afterCommit(ctx, (ctx) => performOperations(ctx, operations));
}

/** Asks the provider for news of an operation that it has already answered. */
export async function refresh(ctx: Context, operation: Operation): Promise<void> {
  const verdict = (await lookUp(ctx, operation)) ?? UNKNOWN;
  await recordAnswers(ctx, [{ operation, verdict }]);
}

/** Writes the outcomes together, in the caller's transaction if there is one, and gives each operation as it then stands. */
export async function recordAnswers(ctx: Context, heard: Heard[]): Promise<Operation[]> {
  const news = heard.filter(isNews);
  await lookAgainLater(
    ctx,
    heard.filter((item) => !isNews(item)),
  );
  if (news.length === 0) return heard.map(({ operation }) => operation);
  return inTransaction(ctx, async (ctx) => {
    const { updated, toSend } = await writeOutcomes(ctx, news);
    performAfterCommit(ctx, toSend);
    return heard.map(({ operation }) => updated.find(({ id }) => id === operation.id) ?? operation);
  });
}

async function answered(ctx: Context, operation: Operation): Promise<Operation> {
  const [performed = operation] = await performOperations(ctx, [operation]);
  return performed;
}

/** Nothing is sent on a guess: the operation that this one draws on is finished first. */
async function decide(ctx: Context, operation: Operation): Promise<Verdict> {
  if (!operation.parentId) return send(ctx, operation);
  const parent = await answered(ctx, await readOperation(ctx, operation.parentId));
  if (parent.status === "open") return UNKNOWN;
  if (operation.kind === "release") return decideRelease(ctx, operation, parent);
  if (parent.status === "declined") return { status: "declined", reason: parent.reason ?? "" };
  return operation.kind === "refund" ? decideRefund(ctx, operation, parent) : send(ctx, operation);
}

async function decideRelease(ctx: Context, release: Operation, hold: Operation): Promise<Verdict> {
  if (hold.status === "declined") return { status: "dropped" };
  const capture = (await subjectOperations(ctx, hold.subjectId)).find(
    ({ kind, parentId, status }) => kind === "capture" && parentId === hold.id && status !== "declined",
  );
  const captureOutcome = capture ? outcomeOf(await answered(ctx, capture)) : "declined";
  if (captureOutcome === "declined") return send(ctx, release);
  return captureOutcome === "unknown" ? UNKNOWN : { status: "dropped" };
}

async function decideRefund(ctx: Context, refund: Operation, capture: Operation): Promise<Verdict> {
  if (capture.status === "pending" || refund.destination === "asked") return { status: "waiting" };
  // It may have gone out, unanswered, before the charge came back.
  if (capture.status === "returned") {
    return (await lookUp(ctx, refund)) ?? { status: "declined", reason: "The charge had come back." };
  }
  const answer = await send(ctx, refund);
  // The likeliest cause is a return or a dispute that we have not heard of yet, and that decides where the refund goes instead.
  if (answer.status === "declined") await refresh(ctx, capture);
  return answer;
}
