import { accountDeleted } from "../accounts/index.ts";
import { listingChanged } from "../listings/index.ts";

/** Notes, linked addresses and secret addresses go with the account. Past bookings keep their dates. */
export const eraseCalendars = accountDeleted.on(async ({ db }, { userId }) => {
  const listings = db.selectFrom("listings").select("id").where("ownerId", "=", userId);
  await db.deleteFrom("blocks").where("listingId", "in", listings).where("renterId", "is", null).execute();
  await db.deleteFrom("calendarSources").where("listingId", "in", listings).execute();
  await db.deleteFrom("calendarEdits").where("ownerId", "=", userId).execute();
  await db.deleteFrom("priceEdits").where("ownerId", "=", userId).execute();
  await db.deleteFrom("feedAddresses").where("ownerId", "=", userId).execute();
});

/** Nobody can open an archived listing's calendar, so its blocks go and its linked calendars are no longer read. */
export const clearWhenArchived = listingChanged.on(async ({ db }, { before, after }) => {
  if (!after.archivedAt || before?.archivedAt) return;
  await db.deleteFrom("blocks").where("listingId", "=", after.id).where("reason", "<>", "booking").execute();
  await db.deleteFrom("calendarSources").where("listingId", "=", after.id).execute();
});
