import { conflict, forbidden } from "@peer-rental/core/api";

import { recordEffect } from "../../http/idempotency.ts";
import { type Appointment, defineJob, schedule } from "../../jobs/job.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import {
  type Operation,
  operationsRecordedBy,
  outcomeOf,
  performOperations,
  readOperation,
} from "../payments/index.ts";
import type { Action, Deal, InputOf, Row, Table } from "./table.ts";

/** How one kind of deal is stored and spoken of. */
interface Kind<D extends Deal, Side> {
  /** The job that wakes a deal at its next deadline. */
  jobKind: string;
  lock: (ctx: Context, id: string) => Promise<D>;
  /** Changes both the row and `deal`. */
  save: (ctx: Context, deal: D, changes: Partial<Pick<D, "status">>) => Promise<void>;
  announce: (ctx: Context, deal: D) => void;
  sideNames: Record<Side & string, string>;
  /** Why an action is refused when it doesn't start from the deal's status. */
  statusRefusals: Record<D["status"], string>;
}

/**
 * Runs a table. Each function that changes a deal works in one transaction, or in the caller's, and returns the payment
 * operations that its effects recorded. Pass them to `performOperations`, or inside a transaction to `performAfterCommit`.
 */
export function defineLifecycle<D extends Deal, Side extends string, T extends Table<D, Side>>(
  table: T,
  kind: Kind<D, Side>,
) {
  type Name = keyof T["actions"] & string;
  type Request<N extends Name> = InputOf<T["actions"][N]> & { by: Side; requestKey?: string };

  const actionNamed = (name: Name) => table.actions[name] as Action<D, Side>;
  const startingAt = <R extends Row<D, never>>({ status }: D, rows: Record<string, R>) =>
    Object.values(rows).filter(({ from }) => from.includes(status));

  /** Why this side can't take the action now, or null if it can. */
  function refusal(name: Name, deal: D, by: Side, now: Date): string | null {
    const { by: sides, from, until, guards = [] } = actionNamed(name);
    if (!sides.includes(by)) return `Only ${sides.map((side) => kind.sideNames[side]).join(" or ")} can do that.`;
    if (!from.includes(deal.status)) return kind.statusRefusals[deal.status as D["status"]];
    const deadline = until?.(deal);
    if (deadline && now >= deadline) return "The time for that has passed.";
    return guards.map((guard) => guard(deal, { by, now })).find(Boolean) || null;
  }

  function assertOpen(name: Name, deal: D, by: Side, now: Date): void {
    const reason = refusal(name, deal, by, now);
    if (reason) throw actionNamed(name).by.includes(by) ? conflict(reason) : forbidden(reason);
  }

  function hasBegun<N extends Name>(name: N, deal: D, request: Request<N>): boolean {
    const action = actionNamed(name);
    return action.by.includes(request.by) && (action.hasBegun?.(deal, request as never) ?? false);
  }

  async function apply<Input>(ctx: Context, deal: D, { effects, to, once }: Row<D, Input>, input: Input) {
    for (const effect of effects) await effect(ctx, deal, input);
    if (to && to !== deal.status && (once?.(deal) ?? true)) await kind.save(ctx, deal, { status: to });
  }

  const nextDeadline = (deal: D) =>
    startingAt(deal, table.deadlines)
      .flatMap((row) => {
        const at = !row.unless?.(deal) && row.at(deal);
        return at ? [{ row, at }] : [];
      })
      .sort((a, b) => a.at.getTime() - b.at.getTime())[0];

  /** Applies one answer or deadline that the deal has not yet seen, and says whether there was one. */
  async function applyNext(ctx: Context, deal: D): Promise<boolean> {
    for (const row of startingAt(deal, table.answers)) {
      const id = row.awaits(deal);
      if (!id) continue;
      const operation = await readOperation(ctx, id);
      const outcome = row.outcome === "returned" ? operation.status : outcomeOf(operation);
      if (outcome === "unknown" || (row.outcome && row.outcome !== outcome)) continue;
      await apply(ctx, deal, row, operation);
      return true;
    }
    const deadline = nextDeadline(deal);
    if (!deadline || deadline.at > ctx.clock.now()) return false;
    await apply(ctx, deal, deadline.row, deadline.at);
    return true;
  }

  function appointments(deal: D): Appointment[] {
    const deadline = nextDeadline(deal);
    return deadline ? [{ job, subject: deal.id, at: deadline.at }] : [];
  }

  /**
   * Requests, the sweep and the provider's answers all come through here, and each first applies whatever is due. So the
   * outcome is the same whichever of them arrives first.
   */
  const change = (ctx: Context, deal: D, work?: () => Promise<void>) =>
    operationsRecordedBy(ctx, deal.id, async () => {
      while (await applyNext(ctx, deal));
      await work?.();
      while (await applyNext(ctx, deal));
      await schedule(ctx, ...appointments(deal));
      kind.announce(ctx, deal);
    });

  /** Takes an action, or throws the reason why it is refused. */
  const run = <N extends Name>(ctx: Context, id: string, name: N, request: Request<N>): Promise<Operation[]> =>
    inTransaction(ctx, async (ctx) => {
      const { by, requestKey } = request;
      const deal = await kind.lock(ctx, id);
      return change(ctx, deal, async () => {
        if (hasBegun(name, deal, request)) return;
        if (requestKey && !(await recordEffect(ctx, requestKey, id))) return;
        assertOpen(name, deal, by, ctx.clock.now());
        await apply(ctx, deal, actionNamed(name), request as never);
      });
    });

  /** Takes an action on a deal that the caller has locked, unless it would be refused. */
  const runIfOpen = <N extends Name>(ctx: Context, deal: D, name: N, request: Request<N>): Promise<Operation[]> =>
    change(ctx, deal, async () => {
      if (!refusal(name, deal, request.by, ctx.clock.now()))
        await apply(ctx, deal, actionNamed(name), request as never);
    });

  /** Applies the answers and deadlines that are due. */
  const catchUp = (ctx: Context, id: string): Promise<Operation[]> =>
    inTransaction(ctx, async (ctx) => change(ctx, await kind.lock(ctx, id)));

  const job = defineJob(kind.jobKind, async (ctx, id) => {
    await performOperations(ctx, await catchUp(ctx, id));
  });

  const awaitedOperationIds = (deal: D): string[] => [
    ...new Set(startingAt(deal, table.answers).flatMap(({ awaits }) => awaits(deal) ?? [])),
  ];

  return { run, runIfOpen, catchUp, job, appointments, awaitedOperationIds, refusal, assertOpen, hasBegun };
}
