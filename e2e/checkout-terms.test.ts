import { describe, expect, test } from "vitest";

import { book } from "../server/test/support/bookings.ts";
import { createListing } from "../server/test/support/listings.ts";
import { addMethod, providerTotals } from "../server/test/support/payments.ts";
import { fillCart } from "../server/test/support/projects.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { pickDays } from "./support/calendar.ts";

describe.skipIf(!hasChromium)("what a renter is told and agrees to", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  async function offer(rules = {}, fields = {}, displayName = "Sample owner") {
    const owner = await server.user({ owner: true, displayName });
    const { id } = await createListing(owner, fields);
    await owner.patch(`/listings/${id}/rules`, rules);
    return { listingId: id };
  }

  test("an order says what is charged now and what is held, and takes terms and a note", async () => {
    const trailer = await offer(
      { instantBook: true, rentalTerms: "No towing over 55 mph." },
      { pickupZip: "78701", pickupInstructions: "Use the side gate." },
    );
    const deliveryOptions = [{ label: "In town", maxMiles: 10, fee: 1500 }];
    const saw = await offer({}, { title: "Tile saw", deliveryOptions }, "Sample neighbour");
    const renter = await server.user();
    await addMethod(renter);
    const delivery = { deliveryLabel: "In town", deliveryAddress: "12 Sample Street", deliveryZip: "78701" };
    const { id } = await fillCart(renter, [trailer, { ...saw, ...delivery }]);

    const phone = await openPhone(renter, `/projects/checkout/${id}`, { viewport: { width: 375, height: 667 } });
    await phone.see("$141.60 charged now, $156.60 held", "Delivery at 9:00 AM", "To 12 Sample Street, 78701");
    await phone.inspect("checkout-instant");
    await phone.tap("Note to Sample owner");
    await phone.type("Note to Sample owner", "I have a 2-inch hitch.");
    await phone.tap("Continue to payment");
    await phone.seeRefusal("Read and accept the rental terms first.");
    await phone.inspect("checkout-terms");
    await phone.tap("I accept these terms");
    await phone.tap("Continue to payment");
    await phone.inspect("checkout-instant-sheet");
    await phone.tap("Book and request for $298.20");

    await phone.see("1 booking confirmed and 1 request sent");
    await phone.tap("OK");
    await phone.see("1 Sample Street, Austin, TX 78701", "Use the side gate.", "I have a 2-inch hitch.");
    await phone.inspect("booking-instant");
    expect(await providerTotals(server, renter)).toMatchObject({ captured: 14_160, held: 15_660 });
  });

  test("a cart warns of a second request, and leads to the ID check that an owner requires", async () => {
    const [trailer, saw] = [await offer(), await offer({ renterIdRequired: true }, { title: "Tile saw" })];
    const renter = await server.user();
    await book(renter, trailer);
    const phone = await openPhone(renter, `/projects/project/${(await fillCart(renter, [trailer, saw])).id}`);
    await phone.see("You have already asked for this item for Jun 3–5.", "Have your ID checked to check out.");
    await phone.inspect("cart-warnings");
    await phone.tap("Have my ID checked");
    await phone.page.waitForURL(/verify-identity/);
  });

  test("Find equipment in an older project adds to that project", async () => {
    await offer({}, { title: "Post hole auger" });
    const renter = await server.user();
    const older = await fillCart(renter, [], "Fence");
    await fillCart(renter, [], "Kitchen");
    const phone = await openPhone(renter, `/projects/project/${older.id}`);
    await phone.tap("Find equipment");
    await phone.text("Post hole auger").click();
    await pickDays(phone, "2027-06-03");
    await phone.tap("Add to project");
    await phone.see("Kitchen");
    await phone.tap("Add to project");
    await phone.see("Check out");
    expect((await renter.get(`/projects/${older.id}`)).items).toHaveLength(1);
  });
});
