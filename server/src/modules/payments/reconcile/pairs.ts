import { setImmediate as nextTurn } from "node:timers/promises";

import type { Context } from "../../../kernel/context.ts";
import { isOperationId } from "../operations.ts";
import { providerLines } from "../statement.ts";
import { BATCH, type Line, selectOurLines } from "./lines.ts";

export interface Pair {
  key: string;
  ours?: Line;
  theirs?: Line;
}

async function* ourLines(ctx: Context): AsyncGenerator<Line, undefined> {
  let lastKey: string | undefined;
  do {
    const all = selectOurLines(ctx).orderBy("op.id").limit(BATCH);
    const lines = await (lastKey ? all.where("op.id", ">", lastKey) : all).execute();
    yield* lines;
    lastKey = lines[BATCH - 1]?.key;
    await nextTurn();
  } while (lastKey);
}

/** Walks both books side by side in the order of their keys, holding one page of each. */
export async function* pairedLines(ctx: Context): AsyncGenerator<Pair> {
  const rest = ourLines(ctx);
  const next = async () => (await rest.next()).value;
  let ours = await next();

  for await (const theirs of providerLines(ctx)) {
    const { key } = theirs;
    // A key of another form may sort anywhere, so it tells nothing of what the provider lacks.
    for (; ours && ours.key < key && isOperationId(key); ours = await next()) yield { key: ours.key, ours };
    if (ours?.key === key) {
      yield { key, ours, theirs };
      ours = await next();
    } else yield { key, theirs };
  }
  for (; ours; ours = await next()) yield { key: ours.key, ours };
}
