import { describe, expect, test } from "vitest";

import { sendMessage } from "../server/src/modules/messages/index.ts";
import { notify } from "../server/src/modules/notices/index.ts";
import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { layCable } from "./support/cable.ts";
import { addPhotoToMessage } from "./support/photos.ts";

const WAITING = "Waiting for connection";
const OFFLINE = "You’re offline";
const SOON = { timeout: 30_000 };

describe.skipIf(!hasChromium)("messages", () => {
  const server = serverForSuite();
  const open = phonesForSuite(server);

  async function chat() {
    const owner = await server.user({ owner: true, displayName: "Sample owner" });
    const renter = await server.user({ displayName: "Sample renter" });
    const listing = await createListing(owner);
    const { id } = await renter.post("/conversations", { listingId: listing.id });
    return {
      owner,
      renter,
      listing,
      path: `/messages/conversation/${id}`,
      say: (user, text) => sendMessage(server.ctx, user.id, { conversationId: id, text, photoUrls: [] }),
      stored: async () => (await owner.get(`/conversations/${id}/messages`)).items.map(({ text }) => text).reverse(),
    };
  }

  async function send(phone, text) {
    await phone.type("Message", text);
    await phone.tap("Send");
    await expect.poll(() => phone.field("Message").inputValue(), SOON).toBe("");
  }

  test("two people talk, with a photo, unread badges and read marks", async () => {
    const { owner, renter, listing } = await chat();
    const [renters, owners] = [await open(renter, `/explore/listing/${listing.id}`), await open(owner, "/messages")];
    await renters.tap("Message owner");
    await owners.see("No messages yet");
    await owners.inspect("messages-empty");
    await renters.see("Say hello");
    await renters.inspect("messages-new");

    await send(renters, "Is the trailer free on Saturday? I need to take an old fence to the dump.");
    await addPhotoToMessage(renters);
    await send(renters, "This is the load.");
    await owners.control("Messages, 2 new").waitFor();
    await owners.see("This is the load.");
    await owners.inspect("messages-list");

    await owners.tap(/Sample renter/);
    await owners.control("Messages").waitFor();
    await renters.see(/· Read/);
    await expect
      .poll(
        () =>
          owners
            .control("Photo 1 of 1")
            .locator("img")
            .first()
            .evaluate((img) => img.naturalWidth),
        SOON,
      )
      .toBeGreaterThan(0);
    await send(owners, "Yes, that will fit.");
    await renters.see("Yes, that will fit.");
    await renters.inspect("messages-conversation");
  });

  test("acceptance 10: messages written offline queue, and are delivered in order after reconnecting", async () => {
    const { owner, renter, path, say, stored } = await chat();
    const cable = await layCable(server);
    const [renters, owners] = [await open(renter, path, { baseURL: cable.url }), await open(owner, path)];
    await send(renters, "Before the tunnel");
    await owners.see("Before the tunnel");

    cable.cut();
    await renters.see(OFFLINE);
    await send(renters, "First in the tunnel");
    await send(renters, "Second in the tunnel");
    await say(owner, "Missed while away");
    expect(await renters.text(WAITING).count()).toBe(2);
    await renters.inspect("messages-offline");
    expect(await stored()).toEqual(["Before the tunnel", "Missed while away"]);

    cable.mend();
    await owners.see("First in the tunnel", "Second in the tunnel");
    await renters.see("Missed while away");
    await renters.seeNo(WAITING);
    await renters.seeNo(OFFLINE);
    expect((await stored()).slice(2)).toEqual(["First in the tunnel", "Second in the tunnel"]);
  });

  test("the device's own word that it is offline is enough, and so is its word that it is back", async () => {
    const { renter, path, stored } = await chat();
    const phone = await open(renter, path);
    await phone.see("Say hello");
    await phone.page.context().setOffline(true);
    await phone.see(OFFLINE);
    await send(phone, "In flight mode");
    await phone.see(WAITING);
    expect(await stored()).toEqual([]);

    await phone.page.context().setOffline(false);
    await phone.see(/· Sent/);
    await phone.seeNo(OFFLINE);
  });

  test("the list shows that it is loading, and a stranger's link offers no composer", async () => {
    const { path } = await chat();
    const phone = await open(await server.user(), path);
    await phone.see("We couldn't find that conversation.");
    // The socket's first frame makes the screen load again, and a loading conversation can be written in.
    await expect.poll(() => phone.field("Message").count()).toBe(0);
    await phone.inspect("messages-not-found");

    await phone.page.evaluate(() => localStorage.removeItem("kept:/conversations"));
    const stalled = [];
    await phone.page.route("**/conversations*", (route) => void stalled.push(route));
    await phone.goTo("/messages");
    await expect.poll(() => stalled.length).toBeGreaterThan(0);
    await phone.page.getByRole("progressbar", { name: "Loading" }).waitFor();
    await phone.inspect("messages-loading");
  });

  test("a message sent just as the connection drops appears once", async () => {
    const { owner, renter, path, stored } = await chat();
    const cable = await layCable(server);
    const [renters, owners] = [await open(renter, path, { baseURL: cable.url }), await open(owner, path)];
    await send(renters, "Hello");
    await renters.see(/· Read/);

    cable.loseAnswers();
    await send(renters, "On the edge");
    await owners.see("On the edge");
    cable.cut();
    await renters.see(WAITING);
    cable.mend();
    await send(renters, "Afterwards");
    await owners.see("Afterwards");

    expect(await stored()).toEqual(["Hello", "On the edge", "Afterwards"]);
    for (const phone of [renters, owners]) expect(await phone.text(/^On the edge$/).count()).toBe(1);
  });

  test("the app starts without the server, and its queue outlasts the restart", async () => {
    const { renter, path, stored } = await chat();
    const phone = await open(renter, "/messages");
    await phone.tap(/Sample owner/);
    await phone.see("Say hello");

    // A phone carries the app with it, so only the API and the socket go away.
    let isDown = true;
    await phone.page.route("**/*", (route) =>
      isDown && !route.request().url().includes("/app/") ? route.abort() : route.continue(),
    );
    await phone.page.routeWebSocket("**/socket", (socket) => (isDown ? socket.close() : socket.connectToServer()));
    await phone.goTo(path);
    await phone.see(OFFLINE, "This didn't load");
    await phone.inspect("messages-failed");
    await addPhotoToMessage(phone);
    await send(phone, "Kept on the phone");

    await phone.goTo("/messages");
    await phone.see(OFFLINE, WAITING);
    await phone.tap(/Sample owner/);
    await phone.see("Kept on the phone");
    await phone.control("Photo 1 of 1").waitFor();
    await phone.inspect("messages-restarted");

    await phone.page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => key.includes("/conversations"))
        .forEach((key) => localStorage.removeItem(key)),
    );
    await phone.goTo("/messages");
    await phone.see(WAITING);
    await phone.inspect("messages-unlisted");

    isDown = false;
    await phone.see("Sample owner", "You: Kept on the phone");
    const [message] = (await renter.get(`${path.replace("/messages/conversation", "/conversations")}/messages`)).items;
    expect([await stored(), (await renter.try.get(message.photoUrls[0])).status]).toEqual([["Kept on the phone"], 200]);
  });

  test("a message that was waiting when the session ended elsewhere goes after signing in again", async () => {
    const { renter, path, stored } = await chat();
    await renter.put("/me/contacts", { contact: "lapsed@example.com", code: "any" });
    const cable = await layCable(server);
    const phone = await open(renter, path, { baseURL: cable.url });
    await phone.see("Say hello");
    cable.cut();
    await phone.see(OFFLINE);
    await send(phone, "Still to go");
    await renter.delete("/auth/sessions");
    cable.mend();
    await phone.see("1 message not sent");
    await phone.page.reload();
    await phone.see("1 message not sent");
    await phone.inspect("messages-signed-out");

    await phone.tap("Sign in or join");
    await phone.type("Email or phone", "lapsed@example.com");
    await phone.inspect("sign-in-terms");
    await phone.tap("Send code");
    await phone.type("Code", "123456");
    await expect.poll(stored, SOON).toEqual(["Still to go"]);
  });

  test("a long conversation opens at its end, pages back, and takes a draft without sending it", async () => {
    const { owner, renter, path, say, stored } = await chat();
    for (let count = 1; count <= 50; count++) await say(count % 3 ? renter : owner, `Message ${count}`);
    const phone = await open(owner, `${path}?draft=${encodeURIComponent("Yes & welcome")}`, {
      viewport: { width: 320, height: 568 },
    });
    await phone.see("Message 50");
    expect((await phone.text(/^Message 50$/).boundingBox()).y).toBeLessThan(568);
    expect(await phone.field("Message").inputValue()).toBe("Yes & welcome");
    await phone.inspect("messages-narrow");

    await phone.page.mouse.move(160, 300);
    await expect
      .poll(async () => {
        await phone.page.mouse.wheel(0, -1500);
        return phone.text(/^Message 1$/).count();
      }, SOON)
      .toBe(1);
    expect((await stored()).at(-1)).toBe("Message 50");

    const unread = async () => (await owner.get("/conversations")).items[0].unread;
    await say(renter, "While scrolled away");
    await phone.control("1 new message").waitFor();
    await phone.shot("messages-scrolled-away");
    expect(await unread()).toBe(1);
    await phone.tap("1 new message");
    await expect.poll(unread, SOON).toBe(0);
  });

  test("a notice raises the bell and its tab, and a tap opens its link", async () => {
    const { owner, path } = await chat();
    const phone = await open(owner, "/messages/inbox");
    await phone.see("Nothing needs you");
    await phone.inspect("inbox-empty");
    await phone.tap("Back");

    const notice = { userId: owner.id, tab: "Projects", body: "Answer by tomorrow, 10:00 AM.", link: path } as const;
    await notify(server.ctx, { ...notice, title: "Payout sent" }, { ...notice, title: "New request" });
    await phone.tap("Projects, 2 new");
    await phone.control("Projects").waitFor();
    await phone.tap("Inbox, 2");
    await phone.tap(/New request/);
    await phone.see("Say hello");

    await phone.tap("Projects");
    await phone.see("Payout sent");
    await expect.poll(() => phone.text(/^New$/).count(), SOON).toBe(1);
    await phone.inspect("inbox");
    await phone.tap("Mark all as read");
    await phone.seeNo(/^New$/);
  });
});
