import { describe, expect, test } from "vitest";

import { createListing } from "../server/test/support/listings.ts";
import { addMethod, providerTotals } from "../server/test/support/payments.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";

describe.skipIf(!hasChromium)("sales", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  async function buyThroughScreens() {
    const [owner, buyer] = [await server.user({ owner: true }), await server.user()];
    const listing = await createListing(owner, { forSale: true, salePrice: 90_000 });
    await addMethod(buyer);
    const phone = await openPhone(buyer, `/explore/listing/${listing.id}`);
    await phone.tap("Buy");
    await phone.see("There are no fees on a sale.");
    await phone.inspect("sale-buy");
    await phone.tap("Continue to payment");
    await phone.tap("Pay $900.00");
    await phone.see("Awaiting the seller");
    return { owner, buyer, phone };
  }

  test("a buyer pays, and cancels for a full refund", async () => {
    const { buyer, phone } = await buyThroughScreens();
    await phone.inspect("sale-paid");
    await phone.tap("Cancel the sale");
    await phone.tap("Refund $900.00");
    await phone.see("Cancelled by the buyer");
    expect(await providerTotals(server, buyer)).toMatchObject({ captured: 90_000, refunded: 90_000 });
  });

  test("the seller hands over, the buyer reports a problem, and support pays the seller", async () => {
    const { owner, phone } = await buyThroughScreens();
    const seller = await openPhone(owner, "/bookings");
    await seller.tap("Purchases and sales");
    await seller.see("You sold it");
    await seller.inspect("sale-list");
    await seller.tap(/You sold it/);
    await seller.tap("Message the buyer");
    await seller.control("Send").waitFor();
    await seller.tap("Back");
    await phone.see("The address shows here once the seller confirms");
    await seller.inspect("sale-unconfirmed");
    await seller.tap("Confirm the sale");
    await phone.see("1 Sample Street");
    await seller.tap("Mark handed over");
    await seller.tap("Yes, handed over");

    await phone.tap("Report a problem");
    await phone.type("Reason", "The ramp is missing.");
    await phone.tap("Send to support");
    await seller.see("With support");

    const admin = await openPhone(await server.user({ admin: true }), "/explore/flag-queue");
    await admin.tap(/The ramp is missing/);
    await admin.tap("Settle the sale");
    await admin.see("Sold to Sample renter");
    await admin.inspect("sale-admin");
    await admin.tap("Pay the seller");
    await admin.type("Reason", "The listing never offered a ramp.");
    await admin.tap("Pay $900.00");
    await seller.seeNo("With support");
    expect((await owner.get("/payouts")).items).toMatchObject([{ amount: 90_000 }]);
  });
});
