// A small marketplace in memory, for the main flows: signing in, listing, searching, filling a cart, booking, approving
// and cancelling. Prices, availability and refunds come from the same rules in `core` as the server's.
import { accountHandlers } from "./accounts";
import { bookingHandlers } from "./bookings";
import { listingHandlers } from "./listings";
import { projectHandlers } from "./projects";

export { addMethod, addUser } from "./accounts";
export { withBlanks } from "./blanks";
export { addBooking } from "./bookings";
export { addListing } from "./listings";
export { clearRecords, records } from "./records";

export const MARKETPLACE = [...accountHandlers, ...listingHandlers, ...projectHandlers, ...bookingHandlers];
