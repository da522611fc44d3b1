import { DEFAULT_RADIUS_MILES, type SearchResult } from "@peer-rental/core/search";
import type { Span } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { readListing } from "../listings/index.ts";
import { searchListings } from "./find.ts";
import { namesInTitle } from "./language/names.ts";
import { subjectOf } from "./language/subject.ts";
import { wordsOf } from "./language/words.ts";

const SHOWN = 3;
/** More are read than shown, because the listing itself, the viewer's own and those only for sale are left out. */
const READ = 20;

/** What the title says the item is, without its make, size or model. */
function kindOf(title: string): string | undefined {
  const words = wordsOf(title);
  const { names, noun } = subjectOf(words, namesInTitle(words));
  return names.at(-1)?.kind.name ?? noun?.text;
}

export async function findSimilar(
  ctx: Context,
  viewerId: string | undefined,
  id: string,
  dates: Partial<Span>,
): Promise<SearchResult[]> {
  const { title, category, publicLat: lat, publicLng: lng } = await readListing(ctx, id);
  const q = kindOf(title);
  const { items } = await searchListings(ctx, {
    lat,
    lng,
    radius: DEFAULT_RADIUS_MILES,
    limit: READ,
    ...(q ? { q } : { category }),
    ...dates,
  });
  return items.filter((item) => item.forRent && item.id !== id && item.ownerId !== viewerId).slice(0, SHOWN);
}
