import { sql } from "kysely";

import { type Page, type PageQuery, idSchema } from "@peer-rental/core/api";

import { pageById } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { parseContact } from "./contacts.ts";
import type { UserRow } from "./tables.ts";
import { selectByContact } from "./users.ts";

/** The same expression as the index `users_by_words`. */
const WORDS = sql`to_tsvector('simple', translate(without_accents(display_name || ' ' || coalesce(contact, '')), '@.+_-', '     '))`;

/** Finds users by id, by contact, or by how the words of their name or email address begin. Newest first. */
export function searchUsers(ctx: Context, text: string, page: PageQuery): Promise<Page<UserRow>> {
  const all = ctx.db.selectFrom("users").selectAll();
  if (text === "") return pageById(all, page);

  const id = idSchema.safeParse(text).data;
  if (id) return pageById(all.where("id", "=", id), page);

  const contact = parseContact(text);
  if (contact) return pageById(selectByContact(ctx, contact), page);

  const prefixes = (text.normalize("NFKD").match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [])
    .map((word) => `${word}:*`)
    .join(" & ");
  return pageById(all.where(sql<boolean>`${WORDS} @@ to_tsquery('simple', without_accents(${prefixes}))`), page);
}
