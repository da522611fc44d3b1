import { describe, expect, test } from "vitest";

import { newRental } from "../server/test/support/bookings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { pickPhotos } from "./support/photos.ts";

const pathOf = (phone) => new URL(phone.page.url()).pathname;

describe.skipIf(!hasChromium)("signing in to a real server", () => {
  const server = serverForSuite({ mode: "serve" });
  const openPhone = phonesForSuite(server);

  test("a newcomer signs in by code, sets up a profile and goes on to become an owner", async () => {
    const phone = await openPhone();
    await phone.see("Rent it from a neighbor");
    await phone.inspect("accounts-welcome");
    await phone.tap("Sign in or join");
    await phone.type("Email or phone", "555-0123");
    await phone.tap("Send code");
    await phone.see("a US phone number with its area code");
    await phone.inspect("accounts-contact");

    await phone.type("Email or phone", "(512) 555-0123");
    await phone.page.route("**/auth/code", (route) => route.abort(), { times: 1 });
    await phone.tap("Send code");
    await phone.seeRefusal("We can't reach the server");
    await phone.tap("Retry");

    await phone.type("Code", "12345");
    await phone.tap("Sign in");
    await phone.seeRefusal("That code isn't right");
    await phone.inspect("accounts-code");
    await phone.type("Code", server.terminal.at(-1).slice(-6));

    await phone.type("Name", "Sample owner");
    await phone.type("Home ZIP code", "78704-1234");
    await phone.see("Austin, TX");
    await pickPhotos(phone, "Choose a photo");
    await phone.page.reload();
    await phone.see("Change photo", "Austin, TX");
    await phone.tap("Become an owner");
    await phone.inspect("accounts-profile-setup");
    await phone.tap("Continue");

    await phone.tap("Finish later");
    await expect.poll(() => pathOf(phone)).toBe("/app/explore");
    await phone.tap("Account");
    await phone.see("Sample owner", "(512) 555-0123");
    await phone.inspect("accounts-account");
  });
});

describe.skipIf(!hasChromium)("an account", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  async function signIn(phone, contact) {
    await phone.tap("Sign in or join");
    await phone.type("Email or phone", contact);
    await phone.tap("Send code");
    await phone.see("Any code works");
    await phone.type("Code", "1");
    await phone.tap("Sign in");
  }

  async function member(contact) {
    const { token } = await server.stranger.post("/auth/session", { contact, code: "1" });
    const client = server.clientFor(token);
    await client.patch("/me", { displayName: "Sample renter", zip: "78704" });
    return client;
  }

  test("a profile is edited, and signing out and in again leads to Explore", async () => {
    const user = await member("edits@example.com");
    const phone = await openPhone(user, "/bookings/account", { viewport: { width: 320, height: 568 } });
    await phone.tap("Edit profile");
    await phone.type("Name", "Sample renter with a very long name indeed");
    await phone.type("Home ZIP code", "00000");
    await phone.tap("Save");
    await phone.seeRefusal("We don't know the ZIP code 00000");
    await phone.inspect("accounts-edit-narrow");
    await phone.type("Home ZIP code", "78664");
    await phone.tap("Save");
    await phone.see("Public page", "Round Rock, TX");

    await phone.tap("Sign out");
    await phone.see("Sign out?");
    await phone.tap("Sign out");
    await phone.see("Rent it from a neighbor");
    await phone.inspect("accounts-welcome-narrow");
    await expect.poll(async () => (await user.try.get("/me")).status).toBe(401);
    await signIn(phone, "Edits@Example.com");
    await expect.poll(() => pathOf(phone)).toBe("/app/explore");
  });

  test("signing out everywhere returns the other phone to Welcome", async () => {
    const first = await openPhone(await member("two@example.com"), "/bookings/account");
    const second = await openPhone(await member("two@example.com"), "/bookings/account");
    await second.see("Public page");
    await first.tap("Sign out everywhere");
    await first.see("Sign out everywhere?");
    await first.tap("Sign out everywhere");
    await first.see("Rent it from a neighbor");
    await second.see("Rent it from a neighbor");
  });

  test("a 401 clears the token and returns to Welcome", async () => {
    const phone = await openPhone({ token: "lapsed" });
    await phone.see("You were signed out", "Rent it from a neighbor");
    expect(await phone.page.evaluate(() => localStorage.getItem("session-token"))).toBeNull();
  });

  test("an absent server gives a toast with Retry", async () => {
    const phone = await openPhone(await server.user(), "/bookings/account");
    await phone.see("Public page");
    await phone.page.route("**/me/identity", (route) => route.abort(), { times: 1 });
    await phone.tap(/^Become an owner/);
    await phone.see("This didn't load");
    await phone.shot("accounts-absent");
    await phone.tap("Retry");
    await phone.see("Legal name");
  });

  test("deletion is refused while a booking is open, with the reason", async () => {
    const phone = await openPhone((await newRental(server)).renter, "/bookings/account");
    await phone.tap("Delete account");
    await phone.see("Delete your account?");
    await phone.tap("Delete account");
    await phone.see("Not deleted yet", "is still open");
  });

  test("an account is deleted", async () => {
    const user = await member("leaving@example.com");
    const phone = await openPhone(user, "/bookings/account");
    await phone.tap("Delete account");
    await phone.see("Delete your account?");
    await phone.inspect("accounts-delete");
    await phone.tap("Delete account");
    await phone.see("Your account was deleted.", "Rent it from a neighbor");
    expect((await user.try.get("/me")).status).toBe(401);
  });
});
