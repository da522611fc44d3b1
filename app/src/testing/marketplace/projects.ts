import { DEFAULT_RULES, rentalTimes, whyNotBookable } from "@peer-rental/core/calendar";
import { priceBooking, priceSpan, sumOf, toTariff, totalsSchema } from "@peer-rental/core/pricing";
import { projectRoutes } from "@peer-rental/core/projects";

import { availabilityOf, listingOf } from "./listings";
import { find, insert, pageOf, records, serve, userOf } from "./records";

/** An item that is picked up, with its price and whatever stops it from being booked. */
export function priceItem(item) {
  const listing = listingOf(item.listingId);
  const { ownerId, title, deposit } = listing;
  const times = rentalTimes(DEFAULT_RULES, item);
  const refusal = whyNotBookable(availabilityOf(listing), item);
  return {
    ...{
      ...item,
      ...times,
      ownerId,
      title,
      deposit,
      deliveryFee: 0,
      taxPercent: 0,
      ...priceSpan(toTariff(listing, []), item),
    },
    ...(refusal && { problem: refusal.message, problemCode: "dates_unavailable" }),
  };
}

/** One bill for each owner. */
export function priceProject(project) {
  const items = project.items.map(priceItem);
  const bills = [...new Set<string>(items.map(({ ownerId }) => ownerId))].map((ownerId) => {
    const lines = items.filter((item) => item.ownerId === ownerId);
    return { ...priceBooking(lines), lines, owner: userOf(ownerId), deposit: sumOf(lines, "deposit") };
  });
  const sums = [...Object.keys(totalsSchema.shape), "deposit"].map((name) => [name, sumOf<any>(bills, name)]);
  return { ...project, items, bills, heldNow: sumOf(bills, "total"), ...Object.fromEntries(sums) };
}

const projectsOf = (user) => records.projects.filter(({ renterId }) => renterId === user.id);
export const ownProject = (user, id: string) => find(projectsOf(user), id, "project");

export const projectHandlers = [
  serve(projectRoutes.price, ({ params, query }) => {
    const item = priceItem({ ...query, listingId: params.id });
    return { ...item, ...priceBooking([item]) };
  }),
  serve(projectRoutes.list, ({ user, query }) => pageOf(projectsOf(user).map(priceProject).reverse(), query)),
  serve(projectRoutes.create, ({ user, body }) =>
    priceProject(insert(records.projects, { ...body, renterId: user.id, items: [] })),
  ),
  serve(projectRoutes.get, ({ user, params }) => priceProject(ownProject(user, params.id))),
  serve(projectRoutes.addItem, ({ user, params, body }) => {
    const project = ownProject(user, params.id);
    insert(project.items, body);
    return priceProject(project);
  }),
  serve(projectRoutes.removeItem, ({ user, params }) => {
    const project = ownProject(user, params.id);
    project.items = project.items.filter(({ id }) => id !== params.itemId);
    return priceProject(project);
  }),
];
