import { type Insertable, type Updateable, sql } from "kysely";

import type { Person, User } from "@peer-rental/core/accounts";
import { notFound } from "@peer-rental/core/api";

import type { Tables } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import type { UserRow } from "./tables.ts";

export const toUser = (row: UserRow): User => ({ ...row, createdAt: row.createdAt.toISOString() });

/** The public face of the user whose id is in `column`, for use in another module's select. */
export const personIn = (column: string) => sql<Person>`(
  select json_build_object('id', person.id, 'displayName', person.display_name, 'avatarUrl', person.avatar_url,
    'idVerified', person.id_verified, 'rating', person.rating, 'reviewCount', person.review_count)
  from users person where person.id = ${sql.ref(column)})`;

export function createUser(
  ctx: Context,
  fields: Omit<Insertable<Tables["users"]>, "id" | "createdAt">,
): Promise<UserRow> {
  return ctx.db
    .insertInto("users")
    .values({ ...fields, id: ctx.newId(), createdAt: ctx.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function readUser(ctx: Context, id: string): Promise<UserRow> {
  return ctx.db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("account"));
}

export async function updateUser(ctx: Context, id: string, changes: Updateable<Tables["users"]>): Promise<UserRow> {
  const row = await ctx.db
    .updateTable("users")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound("account"));
  announceChange(ctx, [id], ["accounts"]);
  return row;
}

/** Finds the account of a contact in its stored form, and makes one if there is none. */
export function userOfContact(ctx: Context, contact: string): Promise<UserRow> {
  return ctx.db
    .insertInto("users")
    .values({ id: ctx.newId(), contact, createdAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.column("contact").doUpdateSet({ isAdmin: sql`users.is_admin` }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Refreshes the queues on every admin's screen. */
export async function announceToStaff(ctx: Context): Promise<void> {
  const staff = await ctx.db.selectFrom("users").select("id").where("isAdmin", "=", true).execute();
  announceChange(
    ctx,
    staff.map((admin) => admin.id),
    ["moderation"],
  );
}
