import { wall } from "@peer-rental/core/time";

import type { Phone } from "./phone.ts";

const spoken = (date: string) => new RegExp(`^${wall(date).format("dddd, MMMM D, YYYY")}`);

/** A day of the topmost grid. Its `aria-label` is the date, then its state. */
export const day = (phone: Phone, date: string) => phone.page.getByLabel(spoken(date)).filter({ visible: true }).last();

export const dayLabel = (phone: Phone, date: string) => day(phone, date).getAttribute("aria-label");

/** Turns a picker's pages until it shows the month of `date`. */
export async function turnTo(phone: Phone, date: string) {
  const title = phone.control("Next month").locator("xpath=../..");
  for (;;) {
    const [shown] = /[A-Z][a-z]+ \d{4}/.exec(await title.innerText());
    const gap = wall(date).startOf("month").valueOf() - Date.parse(`1 ${shown} UTC`);
    if (gap === 0) return;
    await phone.tap(gap > 0 ? "Next month" : "Previous month");
  }
}

/** Taps days in an open picker, such as `pickDays(phone, "2027-06-03", "2027-06-05")`. */
export async function pickDays(phone: Phone, ...dates: string[]) {
  for (const date of dates) {
    await turnTo(phone, date);
    await day(phone, date).click();
  }
}

/** Opens the date range field with this label, and chooses two days in its sheet. */
export async function fillDates(phone: Phone, label: string, start: string, end: string) {
  await phone.tap(new RegExp(`^${label}: `));
  await pickDays(phone, start, end);
  await phone.tap("Use these dates");
}
