/** One try at booking a cart. It outlives a timeout or a crash, so that the next request carries on with its holds. */
export interface CheckoutRow {
  id: string;
  projectId: string;
  status: "open" | "booked" | "dropped";
  /** Of all that its holds depend on. */
  fingerprint: string;
  /** Chosen before the bookings exist: one for each owner, in the cart's order. */
  bookingIds: string[];
  createdAt: Date;
}

declare module "../../db/schema.ts" {
  interface Tables {
    checkouts: CheckoutRow;
  }
}
