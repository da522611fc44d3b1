import type { Module } from "../../kernel/module.ts";

export { recordAdminAction } from "./audit.ts";
export { closeFlag, raiseFlag } from "./flags.ts";
export { reportedListing, waitingClaims } from "./hooks.ts";

export const moderationModule: Module = {};
