import { afterAll, afterEach, beforeAll, describe, expect, test } from "vitest";

import { SCREEN_PATHS, TAB_PATHS, appLink } from "@peer-rental/core/links";

import { serverForSuite } from "../server/test/support/server.ts";
import { failCall, gateApi } from "./support/api-gate.ts";
import { hasChromium, launchChromium, openPhone, phonesForSuite } from "./support/browser.ts";
import { layoutFaults, scaleText } from "./support/layout.ts";
import { ENTRY_STEPS, VISITS, stageSample } from "./support/screen-table.ts";
import { demoForSuite } from "./support/trial.ts";

const NO_SUCH_ID = "00000000-0000-7000-8000-000000000000";
const PHONE = { width: 390, height: 844 };
const SHAPES = [
  { shape: "small", size: { width: 320, height: 568 }, scale: 1 },
  { shape: "large-text", size: PHONE, scale: 2 },
  { shape: "desktop", size: { width: 1280, height: 800 }, scale: 1 },
];
const visits = Object.entries(VISITS).map(([name, visit]) => ({ name, ...visit }));

/** Checks what is on screen in both themes and every shape, and leaves a picture of each. */
async function expectFit(phone, name: string) {
  const { page } = phone;
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    expect.soft(await layoutFaults(page), colorScheme).toEqual([]);
    await phone.shot(`${colorScheme}/${name}`);
    expect.soft(await phone.accessFaults({ coloursOnly: colorScheme === "dark" }), colorScheme).toEqual([]);
  }

  for (const { shape, size, scale } of SHAPES) {
    await page.setViewportSize(size);
    await scaleText(page, scale);
    expect.soft(await layoutFaults(page), shape).toEqual([]);
    await phone.shot(`${shape}/${name}`);
  }
  await page.setViewportSize(PHONE);
}

const seeInBody = ({ page }, text: string) =>
  page.getByRole("main").getByText(text).filter({ visible: true }).first().waitFor();

test("the table has every screen", () => {
  expect(Object.keys(VISITS).sort()).toEqual(Object.keys({ ...TAB_PATHS, ...SCREEN_PATHS }).sort());
});

describe.skipIf(!hasChromium)("signing in to a real server", () => {
  const server = serverForSuite({ mode: "serve" });
  const openSignedOut = phonesForSuite(server);

  test("the screens that differ from the demo's fit", async () => {
    const phone = await openSignedOut();
    const [welcome, signIn] = ENTRY_STEPS;
    await phone.control(welcome.leaveBy).waitFor();
    await expectFit(phone, "real-Welcome");
    await phone.tap(welcome.leaveBy);
    for (const [label, text] of Object.entries(signIn.typed)) await phone.type(label, text);
    await phone.tap(signIn.leaveBy);
    await phone.control("Send a new code").waitFor();
    await expectFit(phone, "real-Code");
  });
});

describe.skipIf(!hasChromium)("every screen", () => {
  const server = demoForSuite();
  const phones = {};
  let api, browser, ids, tokens;

  beforeAll(async () => {
    ({ ids, tokens } = await stageSample(server));
    tokens.newcomer = (await server.user({ owner: true })).token;
    tokens.passerBy = (await server.user()).token;
    api = gateApi(server);
    browser = await launchChromium();
  });
  afterEach(() => {
    api.answer();
    expect(Object.values(phones).flatMap((phone) => phone.consoleErrors.splice(0))).toEqual([]);
  });
  afterAll(() => browser.close());

  /** Opens a screen by its link. Each role keeps one page for the whole file. */
  async function open(role, { name, params }, id?) {
    const link = name in TAB_PATHS ? appLink(name) : appLink("Projects", name, { ...params, id });
    if (phones[role]) await phones[role].goTo(link);
    else phones[role] = await openPhone(browser, server.url, tokens[role], link);
    await phones[role].page.getByRole("main").waitFor();
    return phones[role];
  }

  /** Waits until nothing is on its way, and nothing on screen says that it is. */
  const untilQuiet = ({ page }) =>
    expect
      .poll(async () => (await page.getByRole("progressbar", { name: /^Loading/ }).count()) + api.running())
      .toBe(0);

  test.for(visits)("$name loads, fails, recovers and fits", async (visit) => {
    const { name, as, id, isStatic } = visit;
    api.hold();
    const phone = await open(as, visit, ids[id]);
    const { page } = phone;

    if (!isStatic) {
      // A screen that starts from its list's data has a busy button in place of skeletons.
      await page.getByRole("progressbar").or(page.locator("[aria-busy=true]:visible")).first().waitFor();
      await phone.shot(`loading/${name}`);
      api.fail();
      await phone.control("Try again").waitFor();
      await untilQuiet(phone);
      await phone.shot(`failed/${name}`);
    }
    api.answer();
    if (!isStatic) await phone.tap("Try again");
    await page.mouse.move(0, 0);
    await phone.seeNo("Try again");
    await untilQuiet(phone);

    const header = page.getByRole("banner").last();
    expect(await header.getByRole("heading").innerText()).toMatch(/\w/);
    expect(await header.getByRole("button", { name: "Back" }).count()).toBe(name in TAB_PATHS ? 0 : 1);
    await seeInBody(phone, visit.shows);

    await expectFit(phone, name);

    await page.context().setOffline(true);
    await phone.see("You’re offline").finally(() => page.context().setOffline(false));
  });

  test("each step of signing in fits: as it opens, with its fields refused, and when the server fails", async () => {
    const phone = (phones.signedOut = await openPhone(browser, server.url));
    for (const { name, shows, typed, leaveBy } of ENTRY_STEPS) {
      await phone.see(shows);
      await untilQuiet(phone);
      await expectFit(phone, name);

      if (typed) {
        await phone.tap(leaveBy);
        await phone.page.getByRole("alert").first().waitFor();
        await expectFit(phone, `refused-${name}`);

        for (const [label, text] of Object.entries(typed)) await phone.type(label, text);
        await untilQuiet(phone);
        await phone.page.route("**/{auth/*,me}", failCall, { times: 1 });
        await phone.tap(leaveBy);
        await phone.see("Something went wrong on our side.");
        await expectFit(phone, `failed-${name}`);
      }
      await phone.tap(leaveBy);
    }
    await phone.field("Search equipment").waitFor();
  });

  test("the wait for the account fits, and so does its failure", async () => {
    const phone = (phones.returning = await openPhone(browser, server.url, undefined, "/projects"));
    await phone.page.evaluate((token) => localStorage.setItem("session-token", token), tokens.passerBy);
    const held = new Promise((resolve) => void phone.page.route("**/me", resolve, { times: 1 }));
    await phone.page.reload();
    const call = await held;
    await expectFit(phone, "Starting");
    await failCall(call);
    await phone.control("Try again").waitFor();
    await expectFit(phone, "failed-Starting");
    await phone.tap("Try again");
    await phone.control("New project").waitFor();
  });

  test.for([
    { name: "Checkout", opener: "Continue to payment" },
    { name: "Explore", opener: /^Filters/ },
    { name: "PaymentMethods", opener: "Add a payment method" },
    { name: "RequestQuote", opener: /^Dates/ },
    { name: "Service", opener: "Schedule service" },
    { name: "Account", opener: "Delete account" },
  ])("what opens over $name fits", async ({ name, opener }) => {
    const phone = await open(VISITS[name].as, { name }, ids[VISITS[name].id]);
    await phone.tap(opener);
    await phone.page.getByRole("dialog").waitFor();
    await untilQuiet(phone);
    await expectFit(phone, `over-${name}`);
  });

  test.for(visits.filter(({ id, isStatic }) => id && !isStatic))("$name of nothing says so", async (visit) => {
    const phone = await open(visit.as, visit, NO_SUCH_ID);
    await phone.see("This isn't here");
    await phone.tap("Go back");
    await phone.control("New project").waitFor();
  });

  test("a link that was cut short says so too", async () => {
    const phone = await open("renter", { name: "Booking" }, ids.active.slice(0, 20));
    await phone.see("This isn't here");
  });

  test.for(visits.filter(({ as, isOpenToAll }) => as !== "renter" && !isOpenToAll))(
    "$name turns a renter away, with somewhere to go",
    async (visit) => {
      const phone = await open("passerBy", visit, ids[visit.id]);
      await phone.control(/^(Go back|Become an owner)$/).waitFor();
    },
  );

  test.for(visits.filter(({ as, id, isStatic }) => as !== "admin" && !id && !isStatic))(
    "$name has something to say to a new account",
    async (visit) => {
      const phone = await open("newcomer", visit);
      await untilQuiet(phone);
      expect(visit.whenNew, "its row needs `whenNew`").toBeDefined();
      await seeInBody(phone, visit.whenNew);
      await phone.inspect(`empty/${visit.name}`);
    },
  );
});
