import { notFound } from "@peer-rental/core/api";

import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import type { ProjectRow } from "./tables.ts";

const missing = () => notFound("project");

const selectOwn = ({ db }: Context, renterId: string, id: string) =>
  db.selectFrom("projects").selectAll().where("id", "=", id).where("renterId", "=", renterId);

export const readProject = (ctx: Context, renterId: string, id: string): Promise<ProjectRow> =>
  selectOwn(ctx, renterId, id).executeTakeFirstOrThrow(missing);

/** Every change to a cart takes this lock, so its items stand still until the transaction ends. */
export const lockProject = (ctx: Context, renterId: string, id: string): Promise<ProjectRow> =>
  selectOwn(ctx, renterId, id).forNoKeyUpdate().executeTakeFirstOrThrow(missing);

export const announceCartChange = (ctx: Context, renterId: string) => announceChange(ctx, [renterId], ["projects"]);

export async function createProject(ctx: Context, renterId: string, name: string): Promise<ProjectRow> {
  const project = { id: ctx.newId(), renterId, name, createdAt: ctx.clock.now() };
  await ctx.db.insertInto("projects").values(project).execute();
  announceCartChange(ctx, renterId);
  return project;
}

export async function renameProject(ctx: Context, renterId: string, id: string, name: string): Promise<ProjectRow> {
  const project = await ctx.db
    .updateTable("projects")
    .set({ name })
    .where("id", "=", id)
    .where("renterId", "=", renterId)
    .returningAll()
    .executeTakeFirstOrThrow(missing);
  announceCartChange(ctx, renterId);
  return project;
}

export async function deleteProject(ctx: Context, renterId: string, id: string): Promise<void> {
  await ctx.db
    .deleteFrom("projects")
    .where("id", "=", id)
    .where("renterId", "=", renterId)
    .returning("id")
    .executeTakeFirstOrThrow(missing);
  announceCartChange(ctx, renterId);
}
