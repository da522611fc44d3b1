import { listingPagePath } from "@peer-rental/core/storefronts";
import { HOUR_MS } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { type Markup, markup } from "../../web/markup.ts";

/** The protocol allows no more addresses in one file. */
const MAX_ADDRESSES = 50_000;
/** Far below that, so a part is quick to write, and has room for the listings that come after the index was read. */
const PART_SIZE = 5_000;
const NAMESPACE = "http://www.sitemaps.org/schemas/sitemap/0.9";

/** A range of listing ids. Without `after` it starts at the first, and without `upTo` it runs to the last. */
interface Part {
  after?: string;
  upTo?: string;
}

function selectIds({ db }: Context, { after, upTo }: Part) {
  let ids = db.selectFrom("listings").select("id").where("active", "=", true).orderBy("id");
  if (after) ids = ids.where("id", ">", after);
  return upTo ? ids.where("id", "<=", upTo) : ids;
}

/** Each statement reads one part, so none holds the database for long. */
async function divide(ctx: Context, size: number, after?: string): Promise<Part[]> {
  const [last, next] = await selectIds(ctx, { after })
    .offset(size - 1)
    .limit(2)
    .execute();
  return last && next ? [{ after, upTo: last.id }, ...(await divide(ctx, size, last.id))] : [{ after }];
}

const divisions = new WeakMap<Context["db"], { until: number; parts: Promise<Part[]> }>();

/** Dividing reads every listing and anyone can ask, so it is done once an hour. Old parts still cover every id. */
function partsOf(ctx: Context, size: number): Promise<Part[]> {
  const now = ctx.clock.now().getTime();
  const kept = divisions.get(ctx.db);
  if (kept && now < kept.until) return kept.parts;
  const parts = divide(ctx, size);
  divisions.set(ctx.db, { until: now + HOUR_MS, parts });
  parts.catch(() => divisions.delete(ctx.db));
  return parts;
}

const asFile = (root: Markup) => markup`<?xml version="1.0" encoding="UTF-8"?>\n${root}\n`.text;

const queryOf = ({ after, upTo }: Part) =>
  new URLSearchParams({ ...(after && { after }), ...(upTo && { upTo }) }).toString();

export async function writeSitemap(ctx: Context, origin: string, part: Part, size = PART_SIZE): Promise<string> {
  const parts = queryOf(part) ? [part] : await partsOf(ctx, size);
  if (parts.length > 1) {
    const files = parts.map((each) => markup`<sitemap><loc>${origin}/sitemap.xml?${queryOf(each)}</loc></sitemap>`);
    return asFile(markup`<sitemapindex xmlns="${NAMESPACE}">${files}</sitemapindex>`);
  }
  const rows = await selectIds(ctx, part).limit(MAX_ADDRESSES).execute();
  const urls = rows.map(({ id }) => markup`<url><loc>${origin}${listingPagePath(id)}</loc></url>`);
  return asFile(markup`<urlset xmlns="${NAMESPACE}">${urls}</urlset>`);
}
