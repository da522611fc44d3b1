import { type Browser, type BrowserContextOptions, chromium } from "playwright-core";
import { afterAll, afterEach, beforeAll, expect } from "vitest";

import { findProgram } from "../../server/test/support/programs.ts";
import { Phone } from "./phone.ts";

const executablePath = findProgram(["chromium", "chromium-browser", "google-chrome"]);
export const hasChromium = Boolean(executablePath);

export const launchChromium = () => chromium.launch({ executablePath, args: ["--disable-gpu", "--disable-quic"] });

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
