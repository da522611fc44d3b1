export { defineLifecycle } from "./runner.ts";
export type { BodyOf, Guard, Table } from "./table.ts";
