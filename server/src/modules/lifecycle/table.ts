import type { Context } from "../../kernel/context.ts";
import type { Operation } from "../payments/index.ts";

/** A booking or a sale. */
export interface Deal {
  id: string;
  status: string;
}

/** Gives the reason, as a sentence for the user, if the action must be refused. */
export type Guard<D, Side> = (deal: D, attempt: { by: Side; now: Date }) => string | false;

/** Runs in the action's transaction, with the deal locked. It records payment operations and never sends one. */
type Effect<D, Input> = (ctx: Context, deal: D, input: Input) => Promise<unknown>;

export interface Row<D extends Deal, Input> {
  from: readonly D["status"][];
  /** Set after the effects have run. Left out, the status stays. */
  to?: D["status"];
  /** Where given, the status changes only if this holds after the effects. */
  once?: (deal: D) => boolean;
  effects: readonly Effect<D, Input>[];
}

/** Something that a person does, or another part of the system. */
export interface Action<D extends Deal, Side> extends Row<D, never> {
  by: readonly Side[];
  /** The action is refused from this moment on. */
  until?: (deal: D) => Date | null;
  guards?: readonly Guard<D, Side>[];
  /** Whether this very action is waiting for its payment, in which case a retry changes nothing. */
  hasBegun?: (deal: D, input: never) => boolean;
}

/** What follows the payment provider's answer. Its effects must end the wait. */
interface Answer<D extends Deal> extends Row<D, Operation> {
  /** The id of the operation that the deal is waiting for, if it is. */
  awaits: (deal: D) => string | null | undefined;
  /** Left out, the row takes any outcome. `returned` is a charge that went through and later came back. */
  outcome?: "succeeded" | "declined" | "returned";
}

/** What happens at a set time. Afterwards `at` must be later or null, or the status must have changed. */
interface Deadline<D extends Deal> extends Row<D, Date> {
  at: (deal: D) => Date | null;
  unless?: (deal: D) => boolean;
}

export interface Table<D extends Deal, Side> {
  actions: Record<string, Action<D, Side>>;
  answers: Record<string, Answer<D>>;
  deadlines: Record<string, Deadline<D>>;
}

/** All that an action's effects ask for. */
export type InputOf<A extends { effects: readonly unknown[] }> = A["effects"][number] extends (
  ctx: Context,
  deal: never,
  input: infer Input,
) => unknown
  ? Input
  : never;

/** The part of that which the request's body gives. Who is acting comes from the session. */
export type BodyOf<A extends { effects: readonly unknown[] }> = Omit<InputOf<A>, "by" | "admin">;
