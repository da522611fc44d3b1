import { describe, test } from "vitest";

import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { pickDays } from "./support/calendar.ts";
import { AUSTIN_TIME, demoForSuite, findListing, skipAhead } from "./support/trial.ts";

const TENT = "Backpacking tent for two";

describe.skipIf(!hasChromium)("trial: a newcomer in the demo", () => {
  const server = demoForSuite({ database: "embedded" });
  const openPhone = phonesForSuite(server);

  test("takes one rental from its listing to its payout, playing both sides", async () => {
    const phone = await openPhone(undefined, "/", AUSTIN_TIME);
    await phone.tap("Renter");
    await findListing(phone, "tent", TENT);
    await phone.tap("Add to project");
    await phone.tap("New project");
    await phone.type("Project name", "Camping");
    await pickDays(phone, "2027-05-04", "2027-05-05");
    await phone.tap("Add to project");
    await phone.tap("Check out");
    await phone.tap("Continue to payment");
    await phone.tap("Request for $37.76");
    await phone.see("Waiting for Sample outfitter");
    await phone.tap("Back");

    await phone.tap("Demo panel");
    await phone.tap(/Sample outfitter/);
    await phone.page.getByRole("radio", { name: /Sample outfitter/, checked: true, disabled: false }).waitFor();
    await phone.tap("Back");
    await phone.tap("Requests, 1 waiting");
    await phone.tap(new RegExp(TENT));
    await phone.tap("Approve");
    await phone.see("Sample renter is charged $37.76");
    await phone.tap("Approve");
    await phone.see("Mark handed over");
    await phone.tap("Back");

    await skipAhead(phone, "1 day", "May 4, 10:00 AM");
    await phone.tap("Upcoming");
    await phone.tap(new RegExp(TENT));
    for (const move of ["Mark handed over", "Mark returned"]) {
      await phone.tap(move);
      await phone.see("Condition photos");
      await phone.tap(move);
      await phone.seeNo("Condition photos");
    }
    await phone.see("Your payout of $32.00 is made then");
    await phone.tap("Back");

    await skipAhead(phone, "1 week", "May 11, 10:00 AM");
    await phone.tap("Past");
    await phone.tap(new RegExp(TENT));
    await phone.tap(/Payouts/);
    await phone.control(new RegExp(`^${TENT} .*Arrived May 8, 2027 \\$32.00 Paid`)).scrollIntoViewIfNeeded();
    await phone.inspect("demo-payout");
  });
});
