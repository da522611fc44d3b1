import { describe, expect, test } from "vitest";

import { createListing } from "../server/test/support/listings.ts";
import { modelForSuite } from "../server/test/support/model.ts";
import { openSocket } from "../server/test/support/realtime.ts";
import { AUSTIN, serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { pickPhotos } from "./support/photos.ts";

describe.skipIf(!hasChromium)("the owner's tools", () => {
  const model = modelForSuite();
  const server = serverForSuite({ environment: model.environment });
  const openPhone = phonesForSuite(server);

  async function ownerWithListing(fields?) {
    const owner = await server.user({ owner: true });
    return { owner, listing: await createListing(owner, fields) };
  }

  test("acceptance 12: with the model down, the rate stays editable; once it is back, only Apply changes it", async () => {
    for (const rateDay of [3000, 4500, 6000]) await ownerWithListing({ rateDay });
    const { owner, listing } = await ownerWithListing();
    const phone = await openPhone(owner, `/my-listings/listing-editor/${listing.id}`);
    const rate = phone.field("Daily rate");

    model.hangsUp();
    await phone.tap("Suggest price");
    await phone.see("Assistant unavailable", "3 similar listings within 25 mi");
    await phone.inspect("tools-advice-down");
    await phone.tap("Set my own rates");
    await rate.fill("41");

    model.says('{"explanation":"Just under the median should fill it.","hour":9,"day":43,"week":170}');
    await phone.tap("Suggest price");
    await phone.see("Just under the median should fill it.", "Written by AI");
    await phone.inspect("tools-advice");
    await phone.tap("Close");
    expect(await rate.inputValue()).toBe("41");
    await phone.tap("Suggest price");
    await phone.tap("Apply");
    await expect.poll(() => rate.inputValue()).toBe("43");
    expect((await owner.get(`/listings/${listing.id}`)).rateDay).toBe(4000);
  });

  test("an agent's drafts wait for the owner's tap, and a failed question is kept", async () => {
    const { owner, listing } = await ownerWithListing();
    const renter = await server.user();
    const conversation = await renter.post("/conversations", { listingId: listing.id });
    const socket = await openSocket(server, renter);
    socket.send({
      type: "msg",
      conversationId: conversation.id,
      text: "Does it have a ramp?",
      photoUrls: [],
      clientId: "1",
    });
    await socket.received("msg");

    const phone = await openPhone(owner, "/my-listings/agents");
    await phone.see("Replies to your renters");
    await phone.inspect("tools-agents");
    await phone.tap(/^Support/);
    for (const fault of ["fails", "stalls", "babbles"]) {
      model[fault]();
      await phone.type("Your question", `Anything for me? (${fault})`);
      await Promise.all([phone.page.waitForResponse((response) => response.status() === 503), phone.tap("Ask")]);
      await phone.see("Assistant unavailable");
      expect(await phone.field("Your question").inputValue()).toContain(fault);
    }
    await phone.inspect("tools-agent-down");

    model.says("One renter is waiting, and your rate is low.", [
      ["draft_reply", { conversationId: conversation.id, text: "Yes, it has a ramp." }],
      ["draft_rates", { listingId: listing.id, day: 46 }],
    ]);
    await phone.tap("Ask");
    await phone.see("Draft reply to Sample renter");
    await phone.inspect("tools-agent");
    expect((await owner.get(`/listings/${listing.id}`)).rateDay).toBe(4000);
    await phone.tap(/^Edit and apply/);
    await phone.type("Daily rate", "$45");
    await phone.tap("Apply");
    await phone.see("has its new rates");
    expect((await owner.get(`/listings/${listing.id}`)).rateDay).toBe(4500);

    await phone.tap(/^Edit and send/);
    await phone.control("Send").waitFor();
    expect(socket.ofType("msg")).toHaveLength(1);
    await phone.tap("Send");
    expect((await socket.received("msg", 2))[1].text).toBe("Yes, it has a ramp.");
  });

  test("acceptance 11: a ping from 40 minutes ago is stale, and the screen follows new ones", async () => {
    const { owner, listing } = await ownerWithListing({ trackerId: "UNIT-1" });
    const ping = (minutesAgo, lat) =>
      server.stranger.post("/sandbox/pings", {
        trackerId: "UNIT-1",
        lat,
        lng: AUSTIN.lng,
        at: new Date(server.ctx.clock.now() - minutesAgo * 60_000).toISOString(),
        speedMph: 30,
      });
    await ping(40, AUSTIN.lat);
    const phone = await openPhone(owner, "/my-listings");
    await phone.tap("Tracking");
    await phone.see(/^stale$/);

    await phone.tap(/Last seen/);
    await phone.type("Geofence (miles)", "5");
    await phone.tap("Show its position on the listing");
    await phone.inspect("tools-tracker");
    await phone.tap("Save");
    await phone.see("Shown on listing");
    await ping(0, AUSTIN.lat + 0.1);
    await phone.see(/^live$/, "Utility trailer is outside its geofence.", "6.9 mi from pickup");
    await phone.inspect("tools-tracking");

    const visitor = await openPhone(await server.user(), `/explore/listing/${listing.id}`);
    await visitor.see("GPS tracked", /^Last seen/);

    await phone.tap("Link a tracker");
    const address = await phone.text(/\/trackers\//).innerText();
    await phone.inspect("tools-tracker-address");
    await phone.tap("Close");
    await phone.tap(/Last seen/);
    await server.skip({ minutes: 1 });
    await fetch(`${address}?id=unit-1&lat=30.25&lon=-97.75`);
    await phone.see("30.25000, -97.75000");
  });

  test("a storefront is published, promoted, read without JavaScript, and leads into the app", async () => {
    const { owner } = await ownerWithListing({ title: "<b>Big</b> trailer" });
    const phone = await openPhone(owner, "/my-listings/marketing");
    await phone.tap("Sharing and guides");
    await phone.tap("Set up the storefront");
    await phone.type("Web address", "Oak Hill");
    await phone.type("Bio", "Trailers <i>and</i> tools.");
    await pickPhotos(phone, "Choose a banner", 1);
    await phone.control("Remove the banner").waitFor();
    await phone.tap("Publish");
    await phone.see("Your storefront is published.");
    await phone.inspect("tools-storefront");

    await phone.tap("Back");
    await phone.see("/s/oak-hill");
    await phone.inspect("tools-marketing");
    await phone.tap("Your listings");
    await phone.tap(/^Feature on the storefront/);
    await expect.poll(() => phone.control(/^Feature on the storefront/).getAttribute("aria-checked")).toBe("true");
    await phone.inspect("tools-performance");
    await phone.tap("Sharing and guides");
    await phone.tap("Setting your rates");
    await phone.see("Offer a week");
    await phone.inspect("tools-guide");

    const plain = await openPhone(undefined, "/", { javaScriptEnabled: false });
    await plain.page.goto(`${server.url}/s/oak-hill`);
    await plain.see("Featured", "<b>Big</b> trailer", "Trailers <i>and</i> tools.");

    const renter = await openPhone(await server.user());
    await renter.page.goto(`${server.url}/s/oak-hill`);
    await renter.inspect("tools-public");
    await renter.tap(/<b>Big<\/b> trailer/);
    await renter.tap("Check dates and book");
    await renter.control("Add to project").waitFor();
  });
});
