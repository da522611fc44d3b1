import { type Page, type PageQuery, invalid } from "@peer-rental/core/api";
import type { Cents } from "@peer-rental/core/money";
import { priceBooking, sumOf } from "@peer-rental/core/pricing";
import type { ItemChoice, ListingPrice, Project, ProjectSummary } from "@peer-rental/core/projects";
import type { Span } from "@peer-rental/core/time";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import { type ListingRow, listingsOf, readListing } from "../listings/index.ts";
import { NOT_QUOTED, groupByOwner, plainWish, withCosts } from "./bills.ts";
import { chosenColumns, readProjectItems } from "./items.ts";
import { isInstant, orderTermsOf } from "./order-terms.ts";
import { type ItemProblem, priceItems } from "./problems.ts";
import type { ProjectRow } from "./tables.ts";
import { readWarnings } from "./warnings.ts";

const faceOf = ({ ownerId, title, photos }: ListingRow) => ({ ownerId, title, photo: photos[0] ?? null });

const verdictOf = (problem: ItemProblem | null) => ({
  problem: problem?.message ?? null,
  problemCode: problem?.code ?? null,
});

async function readPeople(ctx: Context, ids: string[]) {
  if (ids.length === 0) return [];
  return ctx.db.selectFrom("users").select(personIn("users.id").as("owner")).where("id", "in", ids).execute();
}

export async function showProject(ctx: Context, project: ProjectRow): Promise<Project> {
  const items = await readProjectItems(ctx, project.id);
  const lines = await priceItems(ctx, project.renterId, items, await listingsOf(ctx, items));
  const warningOf = await readWarnings(ctx, project.renterId, lines);
  const groups = groupByOwner(lines);
  const people = await readPeople(
    ctx,
    groups.map((group) => group.ownerId),
  );
  return {
    ...project,
    ...orderTermsOf(groups),
    items: lines.map((line) => ({
      ...line,
      ...faceOf(line.listing),
      ...verdictOf(line.problem),
      warning: warningOf(line),
      quotedUntil: line.quotedUntil?.toISOString() ?? null,
      rentalTerms: line.listing.rentalTerms,
    })),
    bills: groups.flatMap((group) =>
      people
        .filter(({ owner }) => owner.id === group.ownerId)
        .map(({ owner }) => ({ ...group, owner, instant: isInstant(group) })),
    ),
    subtotal: sumOf(groups, "subtotal"),
    serviceFee: sumOf(groups, "serviceFee"),
    protectionFee: sumOf(groups, "protectionFee"),
    deliveryFee: sumOf(groups, "deliveryFee"),
    tax: sumOf(groups, "tax"),
    total: sumOf(groups, "total"),
    deposit: sumOf(groups, "deposit"),
  };
}

export async function listProjects(ctx: Context, renterId: string, query: PageQuery): Promise<Page<ProjectSummary>> {
  const page = await pageById(ctx.db.selectFrom("projects").selectAll().where("renterId", "=", renterId), query);
  const items = await readProjectItems(ctx, ...page.items.map((project) => project.id));
  const all = await withCosts(ctx, items, await listingsOf(ctx, items));
  return mapPage(page, (project) => {
    const lines = all.filter((line) => line.projectId === project.id);
    return {
      ...project,
      items: lines.map((line) => ({ ...line, ...faceOf(line.listing) })),
      total: sumOf(groupByOwner(lines), "total"),
    };
  });
}

/** What each listing costs for a span, picked up, with fees and tax: the total that its price route would give. */
export async function totalsFor(ctx: Context, listings: ListingRow[], span: Span): Promise<Map<string, Cents>> {
  const wishes = listings.map(({ id }) => plainWish({ ...span, listingId: id }));
  const lines = await withCosts(ctx, wishes, listings);
  return new Map(lines.map((line) => [line.listingId, priceBooking([line]).total]));
}

/** Dates that are taken still have a price. A delivery that isn't offered has none. A visitor has no `renterId`. */
export async function priceListing(
  ctx: Context,
  renterId: string | undefined,
  listingId: string,
  choice: ItemChoice,
): Promise<ListingPrice> {
  const listing = await readListing(ctx, listingId);
  const wish = { ...(await chosenColumns(ctx, renterId, choice)), listingId, ...NOT_QUOTED };
  const [line] = await priceItems(ctx, renterId, [wish], [listing]);
  if (!line) throw new Error("An item was not priced");
  const { deliveryProblem } = line;
  if (deliveryProblem) throw invalid(deliveryProblem.field, deliveryProblem.message, deliveryProblem.code);
  const warningOf = await readWarnings(ctx, renterId, [line]);
  return { ...line, ...priceBooking([line]), ...verdictOf(line.problem), warning: warningOf(line) };
}
