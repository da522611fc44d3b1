import { describe, expect, test } from "vitest";

import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";

describe.skipIf(!hasChromium)("navigation", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);
  const pathOf = (phone) => new URL(phone.page.url()).pathname;

  test("tabs, a deep link, reload and back keep to the address", async () => {
    const phone = await openPhone(await server.user());
    await phone.tap("Projects");
    await expect.poll(() => pathOf(phone)).toBe("/app/projects");
    await phone.shot("navigation");
    expect(await phone.accessFaults()).toEqual([]);

    await phone.goTo("/messages/payment-methods");
    await phone.page.reload();
    await phone.tap("Back");
    await expect.poll(() => pathOf(phone)).toBe("/app/messages");
  });
});
