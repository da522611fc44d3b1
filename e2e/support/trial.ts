import { expect } from "vitest";

import { sampleBackup } from "../../server/test/support/sample.ts";
import { type ServerOptions, type TestServer, serverForSuite } from "../../server/test/support/server.ts";
import type { Phone } from "./phone.ts";

export const AUSTIN_TIME = { timezoneId: "America/Chicago" };

/** A demo with its sample data, and its clock held at Monday, May 3, 2027, 10:00 in Austin. */
export const demoForSuite = (options?: ServerOptions) => serverForSuite({ backup: sampleBackup, ...options });

/** A sample account over the API, for the other people in a trial. */
export async function sampleAccount(server: TestServer, name: string) {
  const { token } = await server.stranger.post("/auth/session", { contact: `${name}@example.com`, code: "1" });
  return server.clientFor(token);
}

/** Searches Explore, and opens the listing with this title. */
export async function findListing(phone: Phone, search: string, title: string) {
  await Promise.all([phone.page.waitForResponse(/\/listings\?.*q=/), phone.type("Search equipment", search)]);
  await phone.tap(new RegExp(`^${title}`));
}

/** From the first screen of a tab, and back to it. */
export async function skipAhead(phone: Phone, skip: string, newTime: string) {
  await phone.tap("Demo panel");
  await phone.tap(`Skip ${skip}`);
  await phone.see(newTime);
  await phone.tap("Back");
}

/** Waits until each label is on screen with its amount straight after it. */
export async function seeAmounts(phone: Phone, amounts: Record<string, string>) {
  for (const [label, amount] of Object.entries(amounts)) {
    await expect.poll(() => phone.page.locator("body").innerText()).toContain(`${label}\n${amount}`);
  }
}
