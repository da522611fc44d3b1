import { invalid, notFound } from "@peer-rental/core/api";
import type { Cents } from "@peer-rental/core/money";
import { type ItemChoice, MAX_PROJECT_ITEMS, type NewItem } from "@peer-rental/core/projects";
import type { Span } from "@peer-rental/core/time";

import { anyId } from "../../db/schema.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { readUser } from "../accounts/index.ts";
import { readListing } from "../listings/index.ts";
import { NOT_QUOTED, PICKUP, type Wish, plainWish } from "./bills.ts";
import { announceCartChange, createProject, lockProject } from "./projects.ts";
import type { ItemRow, ProjectRow } from "./tables.ts";

type Delivery = Pick<ItemRow, "deliveryLabel" | "deliveryZip" | "deliveryAddress">;

// Ordered by id alone, a plan that is prepared while there are few carts reads every item of every cart.
export const readProjectItems = ({ db }: Context, ...projectIds: string[]): Promise<ItemRow[]> =>
  db
    .selectFrom("projectItems")
    .selectAll()
    .where("projectId", "=", anyId(projectIds))
    .orderBy("projectId")
    .orderBy("id")
    .execute();

/** A delivery that names no place goes to the renter's home ZIP code. */
async function deliveryOf(ctx: Context, renterId: string | undefined, choice: ItemChoice): Promise<Delivery> {
  const { deliveryLabel, deliveryZip, deliveryAddress } = choice;
  if (!deliveryLabel) return PICKUP;
  return {
    deliveryLabel,
    deliveryZip: deliveryZip ?? (deliveryAddress || !renterId ? null : (await readUser(ctx, renterId)).zip),
    deliveryAddress: deliveryAddress || null,
  };
}

function insertItems(ctx: Context, renterId: string, projectId: string, items: Wish[]) {
  return inTransaction(ctx, async (ctx) => {
    const project = await lockProject(ctx, renterId, projectId);
    if ((await readProjectItems(ctx, projectId)).length + items.length > MAX_PROJECT_ITEMS) {
      throw invalid("listingId", `A project holds at most ${MAX_PROJECT_ITEMS} items. Start another for the rest.`);
    }
    await ctx.db
      .insertInto("projectItems")
      .values(items.map((item) => ({ ...item, id: ctx.newId(), projectId })))
      .execute();
    announceCartChange(ctx, renterId);
    return project;
  });
}

/** The columns that a renter's choice fills. */
export async function chosenColumns(ctx: Context, renterId: string | undefined, choice: ItemChoice) {
  const { start, end, pickupTime = null, returnTime = null } = choice;
  return { start, end, pickupTime, returnTime, ...(await deliveryOf(ctx, renterId, choice)) };
}

export async function addItem(
  ctx: Context,
  renterId: string,
  projectId: string,
  { listingId, quantity = 1, ...choice }: ItemChoice & { listingId: string; quantity?: number },
): Promise<ProjectRow> {
  const listing = await readListing(ctx, listingId);
  if (quantity > listing.quantity) throw invalid("quantity", `The owner has only ${listing.quantity}.`);
  const chosen = await chosenColumns(ctx, renterId, choice);
  return insertItems(ctx, renterId, projectId, Array<Wish>(quantity).fill({ listingId, ...chosen, ...NOT_QUOTED }));
}

export function startProject(ctx: Context, renterId: string, name: string, items: NewItem[] = []): Promise<ProjectRow> {
  return inTransaction(ctx, async (ctx) => {
    const project = await createProject(ctx, renterId, name);
    for (const item of items) await addItem(ctx, renterId, project.id, item);
    return project;
  });
}

interface AcceptedQuote {
  id: string;
  renterId: string;
  expiresAt: Date;
  lines: (Span & { listingId: string; price: Cents })[];
}

/** Puts a quote's lines, of which there is at least one, in a new project. */
export function addQuotedItems(ctx: Context, name: string, quote: AcceptedQuote): Promise<ProjectRow> {
  const { id: quoteId, expiresAt: quotedUntil, renterId, lines } = quote;
  const items = lines.map((line) => ({ ...plainWish(line), quotedPrice: line.price, quoteId, quotedUntil }));
  return inTransaction(ctx, async (ctx) =>
    insertItems(ctx, renterId, (await createProject(ctx, renterId, name)).id, items),
  );
}

/** A quote's prices are for the whole of it, so they all end when one of its items goes or changes its dates. */
async function endQuoteOf({ db }: Context, { projectId, quoteId }: ItemRow): Promise<void> {
  if (quoteId === null) return;
  await db
    .updateTable("projectItems")
    .set(NOT_QUOTED)
    .where((where) => where.and({ projectId, quoteId }))
    .execute();
}

interface ItemAddress {
  id: string;
  itemId: string;
}

function editItem(
  ctx: Context,
  renterId: string,
  { id, itemId }: ItemAddress,
  edit: (ctx: Context, item: ItemRow) => Promise<void>,
): Promise<ProjectRow> {
  return inTransaction(ctx, async (ctx) => {
    const project = await lockProject(ctx, renterId, id);
    const item = (await readProjectItems(ctx, id)).find((row) => row.id === itemId);
    if (!item) throw notFound("item");
    await edit(ctx, item);
    return project;
  });
}

export const changeItem = (ctx: Context, renterId: string, address: ItemAddress, choice: ItemChoice) =>
  editItem(ctx, renterId, address, async (ctx, item) => {
    if (choice.start !== item.start || choice.end !== item.end) await endQuoteOf(ctx, item);
    await ctx.db
      .updateTable("projectItems")
      .set(await chosenColumns(ctx, renterId, choice))
      .where("id", "=", item.id)
      .execute();
    announceCartChange(ctx, renterId);
  });

export const removeItem = (ctx: Context, renterId: string, address: ItemAddress) =>
  editItem(ctx, renterId, address, async (ctx, item) => {
    await endQuoteOf(ctx, item);
    await removeItems(ctx, renterId, [item.id]);
  });

/** The caller has made sure that the items are this renter's. */
export async function removeItems(ctx: Context, renterId: string, itemIds: string[]): Promise<void> {
  await ctx.db.deleteFrom("projectItems").where("id", "=", anyId(itemIds)).execute();
  announceCartChange(ctx, renterId);
}
