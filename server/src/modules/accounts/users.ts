import { type Insertable, type Updateable, sql } from "kysely";

import type { Person, User } from "@peer-rental/core/accounts";
import { notFound } from "@peer-rental/core/api";

import { lockNames } from "../../db/locks.ts";
import type { Tables } from "../../db/schema.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import type { UserRow } from "./tables.ts";

export const toUser = (row: UserRow): User => ({
  ...row,
  isFormer: row.deletedAt !== null,
  createdAt: row.createdAt.toISOString(),
});

/** The public face of the user whose id is in `column`, for use in another module's select. */
export const personIn = (column: string) => sql<Person>`(
  select json_build_object('id', person.id, 'displayName', person.display_name, 'avatarUrl', person.avatar_url,
    'idVerified', person.id_verified, 'rating', person.rating, 'reviewCount', person.review_count,
    'isFormer', person.deleted_at is not null)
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

export const selectByContact = (ctx: Context, contact: string) =>
  ctx.db
    .selectFrom("users")
    .selectAll()
    .where((where) => where("contact", "=", contact).or("secondContact", "=", contact));

/** Finds the account of a contact in its stored form, and makes one if there is none. */
export const userOfContact = (ctx: Context, contact: string): Promise<UserRow> =>
  inTransaction(ctx, async (ctx) => {
    await lockNames(ctx.db, [contact]);
    return (await selectByContact(ctx, contact).executeTakeFirst()) ?? createUser(ctx, { contact });
  });

/** Refreshes the queues on every admin's screen. */
export async function announceToStaff(ctx: Context): Promise<void> {
  const staff = await ctx.db.selectFrom("users").select("id").where("isAdmin", "=", true).execute();
  announceChange(
    ctx,
    staff.map((admin) => admin.id),
    ["moderation"],
  );
}
