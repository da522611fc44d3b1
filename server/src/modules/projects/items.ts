import { invalid, notFound } from "@peer-rental/core/api";
import type { Cents } from "@peer-rental/core/money";
import { type ItemChoice, MAX_PROJECT_ITEMS } from "@peer-rental/core/projects";
import type { Span } from "@peer-rental/core/time";

import { anyId } from "../../db/schema.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { readUser } from "../accounts/index.ts";
import { readListing } from "../listings/index.ts";
import { announceCartChange, createProject, lockProject } from "./projects.ts";
import type { ItemRow, ProjectRow } from "./tables.ts";

export type Delivery = Pick<ItemRow, "deliveryLabel" | "deliveryZip" | "deliveryAddress">;
const PICKUP: Delivery = { deliveryLabel: null, deliveryZip: null, deliveryAddress: null };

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
export async function deliveryOf(ctx: Context, renterId: string, choice: ItemChoice): Promise<Delivery> {
  const { deliveryLabel, deliveryZip, deliveryAddress } = choice;
  if (!deliveryLabel) return PICKUP;
  return {
    deliveryLabel,
    deliveryZip: deliveryZip ?? (deliveryAddress ? null : (await readUser(ctx, renterId)).zip),
    deliveryAddress: deliveryAddress || null,
  };
}

function insertItems(ctx: Context, renterId: string, projectId: string, items: Omit<ItemRow, "id" | "projectId">[]) {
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

export async function addItem(
  ctx: Context,
  renterId: string,
  projectId: string,
  choice: ItemChoice & { listingId: string },
): Promise<ProjectRow> {
  const { listingId, start, end } = choice;
  await readListing(ctx, listingId);
  const delivery = await deliveryOf(ctx, renterId, choice);
  return insertItems(ctx, renterId, projectId, [{ listingId, start, end, ...delivery, quotedPrice: null }]);
}

/** Puts a quote's lines, of which there is at least one, in a project that exists or in a new one. */
export function addQuotedItems(
  ctx: Context,
  renterId: string,
  into: { projectId: string } | { name: string },
  lines: (Span & { listingId: string; price: Cents })[],
): Promise<ProjectRow> {
  const items = lines.map(({ listingId, start, end, price }) => ({
    listingId,
    start,
    end,
    ...PICKUP,
    quotedPrice: price,
  }));
  return inTransaction(ctx, async (ctx) => {
    const projectId = "projectId" in into ? into.projectId : (await createProject(ctx, renterId, into.name)).id;
    return insertItems(ctx, renterId, projectId, items);
  });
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
    const { start, end } = choice;
    const quotedPrice = start === item.start && end === item.end ? item.quotedPrice : null;
    await ctx.db
      .updateTable("projectItems")
      .set({ start, end, quotedPrice, ...(await deliveryOf(ctx, renterId, choice)) })
      .where("id", "=", item.id)
      .execute();
    announceCartChange(ctx, renterId);
  });

export const removeItem = (ctx: Context, renterId: string, address: ItemAddress) =>
  editItem(ctx, renterId, address, (ctx, item) => removeItems(ctx, renterId, [item.id]));

/** The caller has made sure that the items are this renter's. */
export async function removeItems(ctx: Context, renterId: string, itemIds: string[]): Promise<void> {
  await ctx.db.deleteFrom("projectItems").where("id", "=", anyId(itemIds)).execute();
  announceCartChange(ctx, renterId);
}
