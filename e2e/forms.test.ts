import { describe, expect, test } from "vitest";

import { createListing } from "../server/test/support/listings.ts";
import { uploadPhoto } from "../server/test/support/media.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { tapDays } from "./support/calendar.ts";

const UNSAVED = "You have unsaved changes from earlier.";
const SMALL = { viewport: { width: 375, height: 667 } };

describe.skipIf(!hasChromium)("forms", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  async function ownerWithTrailer() {
    const owner = await server.user({ owner: true });
    return { owner, listing: await createListing(owner) };
  }

  test("a draft of a listing doesn't undo what another device has changed since", async () => {
    const { owner, listing } = await ownerWithTrailer();
    const phone = await openPhone(owner, `/my-listings/listing-editor/${listing.id}`, SMALL);
    await phone.type("Description", "Now with a ramp.");
    await phone.tap("Back");
    const photos = [...listing.photos, await uploadPhoto(owner)];
    await owner.patch(`/listings/${listing.id}`, { rateDay: 5500, photos });

    await phone.tap("More for Utility trailer");
    await phone.tap("Edit");
    await phone.see(UNSAVED);
    await phone.inspect("draft-restored");
    const sent = phone.page.waitForRequest((request) => request.method() === "PATCH");
    await phone.tap("Save");
    expect((await sent).postDataJSON()).toEqual({ description: "Now with a ramp." });
    await phone.see("Listing saved.");
    expect(await owner.get(`/listings/${listing.id}`)).toMatchObject({ rateDay: 5500, photos });
  });

  test("rules that were left say that they are unsaved, can be discarded, and wipe no others", async () => {
    const { owner, listing } = await ownerWithTrailer();
    const path = `/listings/${listing.id}/rules`;
    const phone = await openPhone(owner, `/my-listings/calendar-rules/${listing.id}`);
    await phone.type("Most days", "9");
    await phone.page.reload();
    await phone.tap("Discard changes");
    expect(await phone.field("Most days").inputValue()).toBe(String((await owner.get(path)).maxDays));

    await phone.type("Hours of notice", "6");
    await owner.patch(path, { turnaroundHours: 12 });
    await phone.page.reload();
    await phone.see(UNSAVED);
    await phone.tap("Save rules");
    await phone.see("Rules saved.");
    expect(await owner.get(path)).toMatchObject({ noticeHours: 6, turnaroundHours: 12 });
  });

  test("Add to project doesn't reopen with abandoned dates", async () => {
    const { listing } = await ownerWithTrailer();
    const phone = await openPhone(await server.user(), `/explore/add/${listing.id}`);
    await tapDays(phone, "2027-05-11", "2027-05-12");
    await phone.type("Project name", "Shed");
    await phone.page.reload();
    await phone.see(UNSAVED, "Choose a pickup and a return to see the price.");
  });

  test("an agent's reply goes below one that is half typed", async () => {
    const { owner, listing } = await ownerWithTrailer();
    const { id } = await (await server.user()).post("/conversations", { listingId: listing.id });
    const phone = await openPhone(owner, `/messages/conversation/${id}`);
    await phone.type("Message", "Yes, and it has");
    await phone.goTo(`/messages/conversation/${id}?draft=It is free.`);
    await expect.poll(() => phone.field("Message").inputValue()).toBe("Yes, and it has\n\nIt is free.");
  });

  test("a refusal at a field that is scrolled away comes into view, each time", async () => {
    const { owner, listing } = await ownerWithTrailer();
    await createListing(owner, { trackerId: "taken" });
    const phone = await openPhone(owner, `/my-listings/listing-editor/${listing.id}`, SMALL);
    await phone.type("GPS tracker ID", "taken");
    for (const title of ["Trailer", "Small trailer"]) {
      await phone.type("Title", title);
      await phone.tap("Save");
      await phone.seeRefusal("That tracker is on another of your listings.");
    }
    await phone.shot("refusal-below");

    await phone.goTo("/my-listings/listing-editor");
    await phone.type("GPS tracker ID", "other");
    await phone.tap("Publish");
    await phone.seeRefusal("Add at least one photo.");
    await phone.shot("refusal-above");
  });

  test("signing out offline ends the session once the network is back", async () => {
    const user = await server.user();
    const phone = await openPhone(user, "/explore/account");
    await phone.control("Sign out").waitFor();
    await phone.page.context().setOffline(true);
    await phone.tap("Sign out");
    await phone.see("Sign out?");
    await phone.tap("Sign out");
    await phone.control("Sign in or join").waitFor();
    expect((await user.try.get("/me")).status).toBe(200);

    await phone.page.context().setOffline(false);
    await expect.poll(async () => (await user.try.get("/me")).status).toBe(401);
    await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.token);
  });

  test("an account that 0.1.0 kept on the device opens without the server, and again after that", async () => {
    const user = await server.user({ displayName: "Sample keeper" });
    const phone = await openPhone(undefined, "/explore/account");
    const kept = { queryKey: ["accounts", "/me", {}], data: await user.get("/me") };
    await phone.page.evaluate((items) => void Object.assign(localStorage, items), {
      "session-token": user.token,
      "kept:/me": JSON.stringify(kept),
    });
    await phone.page.route("**/me", (call) => call.abort());
    for (let start = 0; start < 2; start++) {
      await phone.page.reload();
      await phone.see("Sample keeper");
      await phone.page.waitForFunction(() => localStorage["kept-queries"]?.includes("Sample keeper"));
    }
    expect(await phone.page.evaluate(() => localStorage.getItem("kept:/me"))).toBeNull();
  });
});
