import { describe, expect, test } from "vitest";

import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { AUSTIN_TIME, demoForSuite, sampleAccount } from "./support/trial.ts";

const WIDE = { width: 1280, height: 800 };

describe.skipIf(!hasChromium)("reports", () => {
  const server = demoForSuite();
  const openPhone = phonesForSuite(server);

  test("an owner reads their year by month and by item, and steps to the year before", async () => {
    const phone = await openPhone(await sampleAccount(server, "owner"), "/my-listings/payouts", AUSTIN_TIME);
    await phone.see("Test mode");
    await phone.tap("By month and by item");
    await phone.see("Earned in 2027", "By item");
    await phone.inspect("earnings");
    await phone.page.setViewportSize(WIDE);
    await phone.page.getByRole("table", { name: "Figures by item" }).waitFor();
    await phone.inspect("earnings-wide");
    await phone.tap("Previous year");
    await phone.see(/(Earned|Nothing earned) in 2026/);
    await phone.goTo("/my-listings/marketing");
    await phone.see("Cinema camera rig");
    await phone.page.setViewportSize({ width: 375, height: 667 });
    await phone.page.waitForTimeout(800);
    await phone.goTo("/my-listings/payouts");
    await phone.see("Test mode");
  });

  test("an admin reads the marketplace's year, and downloads it", async () => {
    const phone = await openPhone(await server.user({ admin: true }), "/explore/admin", AUSTIN_TIME);
    await phone.tap(/Money report/);
    await phone.see("The whole year", "Plan costs");
    await phone.inspect("money-report");
    await phone.page.setViewportSize(WIDE);
    await phone.page.getByRole("table", { name: "Figures by month" }).waitFor();
    await phone.inspect("money-report-wide");
    const [download] = await Promise.all([phone.page.waitForEvent("download"), phone.tap("Download as CSV")]);
    expect(download.suggestedFilename()).toBe("money-2027.csv");
    await phone.goTo("/explore/flag-queue");
    await phone.page.waitForTimeout(3000);
  });
});
