import type { Db } from "../../db/schema.ts";
import type { Clock } from "../../kernel/clock.ts";

export type PaymentsProvider = object;
export const createLocalProvider = (_parts: { db: Db; clock: Clock; newId: () => string }): PaymentsProvider => ({});
