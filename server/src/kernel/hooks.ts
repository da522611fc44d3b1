import type { Context } from "./context.ts";

export interface Listener {
  hook: object;
  handle: (ctx: Context, input: never) => unknown;
}

export interface Hook<Input, Answer> {
  /** Makes a listener, for a module's `listeners`. */
  on(handle: (ctx: Context, input: Input) => Answer | Promise<Answer>): Listener;
  /** Calls every listener in turn, in the caller's transaction, and gives their answers. A listener may throw to refuse. */
  run(ctx: Context, input: Input): Promise<Answer[]>;
}

/** Lets a module tell or ask the modules above it something without importing them. */
export function defineHook<Input, Answer = void>(): Hook<Input, Answer> {
  const hook: Hook<Input, Answer> = {
    on: (handle) => ({ hook, handle }),
    async run(ctx, input) {
      const answers: Answer[] = [];
      for (const handle of ctx.listeners.get(hook) ?? []) answers.push((await handle(ctx, input as never)) as Answer);
      return answers;
    },
  };
  return hook;
}

export function groupListeners(listeners: Listener[]): Context["listeners"] {
  const byHook = new Map<object, Listener["handle"][]>();
  for (const { hook, handle } of listeners) byHook.set(hook, [...(byHook.get(hook) ?? []), handle]);
  return byHook;
}
