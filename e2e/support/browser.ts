import { type Browser, type BrowserContextOptions, chromium } from "playwright-core";
import { afterAll, afterEach, beforeAll, expect } from "vitest";

import { findProgram } from "../../server/test/support/programs.ts";
import { Phone } from "./phone.ts";

const executablePath = findProgram(["chromium", "chromium-browser", "google-chrome"]);
export const hasChromium = Boolean(executablePath);

/** Chromium draws its address bar's pop-ups as web pages, which for each new window costs as much as loading the app. */
const COSTLY_FEATURES = "WebUIOmniboxPopup,WebUIOmniboxAimPopup";
let featuresFlag: Promise<string> | undefined;

/** Chromium heeds only the last `--disable-features`, so ours must repeat Playwright's, which only a launch reveals. */
async function extendPlaywrightsFlag(): Promise<string> {
  const probe = await chromium.launchServer({ executablePath, host: "127.0.0.1" });
  const flag = probe.process().spawnargs.find((argument) => argument.startsWith("--disable-features="));
  await probe.close();
  return `${flag},${COSTLY_FEATURES}`;
}

export async function launchChromium() {
  const args = ["--disable-gpu", "--disable-quic", await (featuresFlag ??= extendPlaywrightsFlag())];
  return chromium.launch({ executablePath, args });
}

/** Opens the web app at phone size, signed in with `token` if there is one. `path` is a path inside the app. */
export async function openPhone(
  browser: Browser,
  serverUrl: string,
  token?: string,
  path = "/",
  options: BrowserContextOptions = {},
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    // Far from the listings' zone, so that any arithmetic in the device's zone shows.
    timezoneId: "Pacific/Honolulu",
    // Each new window would otherwise fetch and keep the whole app.
    serviceWorkers: "block",
    storageState: {
      cookies: [],
      origins: token ? [{ origin: serverUrl, localStorage: [{ name: "session-token", value: token }] }] : [],
    },
    ...options,
  });
  context.setDefaultTimeout(Number(process.env.E2E_TIMEOUT_MS ?? 30_000));
  const phone = new Phone(await context.newPage(), serverUrl);
  await phone.goTo(path);
  return phone;
}

/** One browser for the file. Gives the way to open a phone; a test fails if one of its phones logs an error. */
export function phonesForSuite(server: { url: string }) {
  let browser: Browser;
  const phones: Phone[] = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async ({ task }) => {
    const used = phones.splice(0);
    for (const [position, phone] of used.entries()) {
      if (task.result?.state === "fail")
        await phone.shot(`failed-${position}-${task.name.replace(/\W+/g, "-").slice(0, 50)}`);
      await phone.page.context().close();
    }
    expect(used.flatMap((phone) => phone.consoleErrors)).toEqual([]);
  });
  afterAll(() => browser.close());

  return async (user?: { token?: string }, path?: string, options?: BrowserContextOptions) => {
    const phone = await openPhone(browser, options?.baseURL ?? server.url, user?.token, path, options);
    phones.push(phone);
    return phone;
  };
}
