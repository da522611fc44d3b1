import { describe, expect, test } from "vitest";

import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { fillDates, pickDays } from "./support/calendar.ts";

describe.skipIf(!hasChromium)("quotes", () => {
  const server = serverForSuite();
  const open = phonesForSuite(server);

  async function people() {
    const owner = await server.user({ owner: true, displayName: "Sample owner" });
    const renter = await server.user({ displayName: "Sample renter" });
    return { owner, renter, trailer: await createListing(owner) };
  }

  test("a renter asks, the owner prices two items, and accepting fills the cart", async () => {
    const { owner, renter, trailer } = await people();
    await createListing(owner, { title: "Mitre saw", rateDay: 2500 });
    await owner.post(`/listings/${trailer.id}/blocks`, { start: "2027-06-03", end: "2027-06-03" });
    const renters = await open(renter, `/explore/request-quote/${owner.id}`);
    const owners = await open(owner, "/my-listings/quotes");
    await owners.see("No quotes yet");
    await owners.inspect("quotes-empty");

    await renters.tap("Send request");
    await renters.seeRefusal("A description is required.");
    await renters.type("Your project", "Building a 12 by 16 foot deck. I need to haul lumber and cut it.");
    await fillDates(renters, "Dates \\(optional\\)", "2027-06-03", "2027-06-05");
    await renters.inspect("quotes-request");
    await renters.tap("Send request");
    await renters.see("Waiting for the owner");

    await owners.see("Needs your answer");
    await owners.inspect("quotes-list");
    await owners.tap(/Sample renter/);
    await owners.tap("Send quote");
    await owners.seeRefusal("Add at least one item.");
    await owners.tap("Add an item");
    await owners.tap(/^Mitre saw/);
    await expect.poll(() => owners.field("Price for these dates").inputValue()).toBe("75");
    await owners.type("Price for these dates", "$60");
    await owners.tap("Add an item");
    await owners.tap(/^Utility trailer/);

    await owners.page.reload();
    await owners.see("Mitre saw", "Your rates come to $120.");
    await owners.tap("Send quote");
    await owners.seeRefusal("Check the fields marked in red.");
    await owners.inspect("quotes-offer");
    await fillDates(owners, "Dates", "2027-06-04", "2027-06-05");
    await expect.poll(() => owners.field("Price for these dates").inputValue()).toBe("80");
    await owners.type("Note (optional)", "The trailer is out on the 3rd.");
    await owners.tap("Send quote");
    await owners.see("Waiting for the renter", "$140.00");
    await owners.inspect("quotes-sent");

    await renters.see("Ready for you", "$165.20");
    await renters.inspect("quotes-ready");
    await renters.tap("Accept and fill cart");
    await renters.see("Quote from Sample owner", "Quoted price", "$165.20");
    await owners.see("Accepted");

    await renters.tap("More for Mitre saw");
    await renters.tap(/Change dates or delivery/);
    await renters.see("The quoted $60.00 is for Jun 3–5 only", "$70.80");
    await pickDays(renters, "2027-06-10", "2027-06-12");
    await renters.see("$88.50");
    await renters.inspect("quotes-line-changed");
    await renters.tap("Save changes");
    // The saw goes back to its $75 at the listing's rates, and the trailer keeps its quoted $80.
    await renters.see("Jun 10–12", "$182.90");
  });

  test("a listing's menu leads to a quote request and to a report", async () => {
    const { owner, renter, trailer } = await people();
    const phone = await open(renter, `/explore/listing/${trailer.id}`);
    await phone.tap("More for Utility trailer");
    await phone.tap(/Report$/);
    await phone.type("What happened?", "The plate is someone else's.");
    await phone.tap("Send report");
    await phone.see("Report sent");
    await phone.tap("OK");

    await phone.tap("More for Utility trailer");
    await phone.tap(/Request a quote$/);
    await phone.type("Your project", "Hauling lumber");
    await phone.inspect("quotes-from-listing");
    await phone.tap("Send request");
    await phone.see("Waiting for the owner");
    expect((await owner.get("/quotes")).items).toMatchObject([{ request: "Hauling lumber" }]);
  });

  test("an owner declines, and the renter can ask again", async () => {
    const { owner, renter } = await people();
    const { id } = await renter.post("/quotes", { ownerId: owner.id, request: "A wedding for 300" });
    const [renters, owners] = [
      await open(renter, `/projects/quote/${id}`),
      await open(owner, `/my-listings/quote/${id}`),
    ];
    await owners.tap("Decline");
    await owners.tap("Decline request");
    await renters.see("Declined");
    await renters.tap("Ask for a new quote");
    await renters.field("Your project").waitFor();
  });
});
