import { type Route, type RouteRequest, notFound } from "@peer-rental/core/api";

/** A Monday. The fake's clock stands still, and its listings keep UTC. */
export const NOW = "2027-05-03T10:00:00Z";
export const SAMPLE_PLACE = { zip: "78704", city: "Austin, TX", lat: 30.24, lng: -97.77 };

const nothing = () => ({
  users: [] as any[],
  /** Users by session token. */
  sessions: new Map<string, any>(),
  listings: [] as any[],
  projects: [] as any[],
  methods: [] as any[],
  bookings: [] as any[],
});

/** All that the fake marketplace knows. Tests read it to see what the app has done. */
export const records = nothing();
export const clearRecords = () => void Object.assign(records, nothing());

let made = 0;
export const newId = () => `00000000-0000-7000-9000-${String(++made).padStart(12, "0")}`;

export function insert(table: any[], fields: object) {
  table.push({ id: newId(), createdAt: NOW, ...fields });
  return table.at(-1);
}

export function find(table: any[], id: string, noun: string) {
  const record = table.find((each) => each.id === id);
  if (!record) throw notFound(noun);
  return record;
}

export const userOf = (id: string) => find(records.users, id, "person");

export function pageOf(items: any[], { cursor, limit }: { cursor?: string; limit: number }) {
  const start = items.findIndex(({ id }) => id === cursor) + 1;
  const page = items.slice(start, start + limit);
  return { items: page, nextCursor: start + limit < items.length ? page.at(-1).id : null };
}

/** Joins a contract to what the fake does. The answer needs only the fields that the fake models. */
export const serve = <R extends Route>(
  route: R,
  handle: (request: RouteRequest<R> & { user: any; token?: string }) => unknown,
) => ({ route, handle });
