declare module "../../db/schema.ts" {
  interface Tables {
    /** Whom a renter's receipt is made out to, such as an employer. */
    receiptAddressees: { bookingId: string; renterId: string; billTo: string };
  }
}

export {};
