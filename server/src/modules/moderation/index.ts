import type { Module } from "../../kernel/module.ts";
import { moderationEndpoints } from "./endpoints.ts";

export { type Ruling, assertImpartial, recordAdminAction } from "./audit.ts";
export { dismissFlag, readFlag } from "./flag-queue.ts";
export { closeFlag, insertFlag, raiseFlag } from "./flags.ts";
export { countQueues } from "./overview.ts";
export { tellStaff } from "./telling.ts";

export const moderationModule: Module = { endpoints: moderationEndpoints };
