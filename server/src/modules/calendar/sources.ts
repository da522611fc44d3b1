import { conflict, invalid, notFound } from "@peer-rental/core/api";
import { type CalendarSource, MAX_LINKED_CALENDARS } from "@peer-rental/core/calendar";

import type { CommitOnce } from "../../http/endpoint.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { lockListings, readListing, readOwnListing } from "../listings/index.ts";
import { deleteBlocks } from "./blocks.ts";
import { readClashes } from "./clashes.ts";
import { withSource } from "./imported-blocks.ts";
import { announceCalendars } from "./own-listings.ts";
import { NO_BUSY_TIMES, nextLinkRead, readAgain, readSource, replaceBlocks, storeReading } from "./source-reads.ts";
import type { SourceRow } from "./tables.ts";
import { chosenUnitId } from "./units.ts";

const UPLOAD_NAME = "Uploaded file";

const selectSources = (ctx: Context) => ctx.db.selectFrom("calendarSources").selectAll();
const sourcesOf = (ctx: Context, listingId: string) =>
  selectSources(ctx).where("listingId", "=", listingId).orderBy("id").execute();
const sourceById = (ctx: Context, id: string) =>
  selectSources(ctx)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("calendar"));

function warningOf({ warning, skipped, blockCount, lastReadAt }: SourceRow): string | null {
  const emptiness = lastReadAt && blockCount === 0 && "It has no busy time from today on, so it blocks nothing.";
  return [warning ?? emptiness, skipped].filter(Boolean).join(" ") || null;
}

async function present(ctx: Context, sources: SourceRow[]): Promise<CalendarSource[]> {
  const clashes = await readClashes(
    ctx,
    sources.map(({ id }) => id),
  );
  return sources.map((source) => ({
    ...source,
    kind: source.url ? "link" : "upload",
    warning: warningOf(source),
    lastReadAt: source.lastReadAt?.toISOString() ?? null,
    clashes: clashes.filter(({ sourceId }) => sourceId === source.id),
  }));
}

const presentOne = async (ctx: Context, id: string) =>
  (await present(ctx, [await sourceById(ctx, id)]))[0] as CalendarSource;

async function readOwnSource(ctx: Context, ownerId: string, id: string) {
  const source = await sourceById(ctx, id);
  const listing = await readListing(ctx, source.listingId);
  if (listing.ownerId !== ownerId) throw notFound("calendar");
  return { source, listing };
}

const addSource = (ctx: Context, fields: Pick<SourceRow, "listingId" | "unitId" | "name" | "url">) =>
  ctx.db
    .insertInto("calendarSources")
    .values({ ...fields, id: ctx.newId(), nextReadAt: fields.url ? nextLinkRead(ctx) : null })
    .returningAll()
    .executeTakeFirstOrThrow();

export async function listSources(ctx: Context, ownerId: string, listingId: string): Promise<CalendarSource[]> {
  await readOwnListing(ctx, ownerId, listingId);
  return present(ctx, await sourcesOf(ctx, listingId));
}

export async function uploadCalendar(ctx: Context, ownerId: string, listingId: string, text: string) {
  const listing = await readOwnListing(ctx, ownerId, listingId);
  const reading = await readSource(ctx, listing, { text });
  if ("failure" in reading) throw invalid("file", reading.failure, "unreadable_calendar");

  const source = await inTransaction(ctx, async (ctx) => {
    await lockListings(ctx, [listingId]);
    const earlier = (await sourcesOf(ctx, listingId)).find(({ url }) => url === null);
    return earlier ?? addSource(ctx, { listingId, unitId: null, name: UPLOAD_NAME, url: null });
  });
  await storeReading(ctx, listing, source, reading);
  return presentOne(ctx, source.id);
}

async function assertCanLink(ctx: Context, listingId: string, url: string): Promise<void> {
  const links = (await sourcesOf(ctx, listingId)).filter((source) => source.url);
  if (links.some((link) => link.url === url)) throw invalid("url", "That calendar is already linked to this listing.");
  if (links.length >= MAX_LINKED_CALENDARS) {
    throw invalid("url", `A listing can link at most ${MAX_LINKED_CALENDARS} calendars. Remove one first.`);
  }
}

export async function linkCalendar(
  ctx: Context,
  ownerId: string,
  listingId: string,
  link: { url: string; name: string; unitId?: string | null },
  commitOnce: CommitOnce<CalendarSource>,
) {
  const listing = await readOwnListing(ctx, ownerId, listingId);
  const { href: url, hostname, pathname } = new URL(link.url);
  await assertCanLink(ctx, listingId, url);
  await assertNotOwnFeed(ctx, listing, pathname);
  const reading = await readSource(ctx, listing, { url });
  if ("failure" in reading) throw invalid("url", reading.failure, "unreadable_calendar");

  const { id } = await commitOnce(async (ctx) => {
    await lockListings(ctx, [listingId]);
    await assertCanLink(ctx, listingId, url);
    const unitId = await chosenUnitId(ctx, listingId, link.unitId);
    return presentOne(ctx, (await addSource(ctx, { listingId, unitId, name: link.name || hostname, url })).id);
  });
  // If the process dies before this is done, the next read finishes it.
  await storeReading(ctx, listing, await sourceById(ctx, id), reading);
  return presentOne(ctx, id);
}

/** Its own feed would show every one of a listing's bookings as a clash. */
async function assertNotOwnFeed(ctx: Context, listing: { id: string; ownerId: string }, path: string): Promise<void> {
  const own = await ctx.db
    .selectFrom("feedAddresses")
    .select("secret")
    .where("subjectId", "in", [listing.id, listing.ownerId])
    .execute();
  if (own.some(({ secret }) => path.includes(secret))) {
    throw invalid("url", "That is this listing's own address. Paste it into the other calendar instead.");
  }
}

export async function refreshSource(ctx: Context, ownerId: string, id: string): Promise<CalendarSource> {
  const { source, listing } = await readOwnSource(ctx, ownerId, id);
  if (!source.url) throw conflict("An uploaded file has no address to read again. Upload a newer file instead.");
  await readAgain(ctx, listing, source);
  return presentOne(ctx, id);
}

export const confirmEmpty = (ctx: Context, ownerId: string, id: string) =>
  inTransaction(ctx, async (ctx) => {
    const { source, listing } = await readOwnSource(ctx, ownerId, id);
    const isWaiting = await withSource(ctx, source, async (_ctx, current) => current.awaitsConfirmation);
    if (!isWaiting) throw conflict("This calendar didn't come back empty when it was last read.");
    await replaceBlocks(ctx, listing, source, NO_BUSY_TIMES);
    return presentOne(ctx, id);
  });

export const removeSource = (ctx: Context, ownerId: string, id: string) =>
  inTransaction(ctx, async (ctx) => {
    const { listing } = await readOwnSource(ctx, ownerId, id);
    await lockListings(ctx, [listing.id]);
    await deleteBlocks(ctx, "originId", [id]);
    await ctx.db.deleteFrom("calendarSources").where("id", "=", id).execute();
    announceCalendars(ctx, [listing]);
  });
