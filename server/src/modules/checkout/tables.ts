/** One try at booking a cart. It outlives a timeout or a crash, so that the next request carries on with its holds. */
export interface CheckoutRow {
  id: string;
  projectId: string;
  /** `confirming`: its bookings exist, and stand only if the charges for the instant ones succeed. */
  status: "open" | "confirming" | "booked" | "dropped";
  /** Of all that its holds depend on. */
  fingerprint: string;
  /** Chosen before the bookings exist: one for each owner, in the cart's order. */
  bookingIds: string[];
  /** The cart's items that it books. They leave the cart once it is booked. */
  itemIds: string[];
  createdAt: Date;
}

declare module "../../db/schema.ts" {
  interface Tables {
    checkouts: CheckoutRow;
  }
}
