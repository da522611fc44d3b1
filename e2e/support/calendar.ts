import type { Locator } from "playwright-core";
import { expect } from "vitest";

import { wall } from "@peer-rental/core/time";

import type { Phone } from "./phone.ts";

const nameOf = (date: string) => wall(date).format("dddd, MMMM D, YYYY");
const spoken = (date: string) => new RegExp(`^${nameOf(date)}`);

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

/** Taps days of the owner's month view. */
export async function tapDays(phone: Phone, ...dates: string[]) {
  for (const date of dates) await day(phone, date).click();
}

/** A day of the fleet view: in a listing's row, or without a title, in the heading. */
export const fleetDay = (phone: Phone, date: string, title?: string) =>
  title ? phone.page.getByLabel(`${title}, ${nameOf(date)}`) : day(phone, date);

/** Waits until a screen reader would hear this state after the day's date. */
export const expectState = (cell: Locator, state: string) =>
  expect
    .poll(async () => (await cell.getAttribute("aria-label")).replace(/^.*?, \d{4}, /, ""), { timeout: 15_000 })
    .toBe(state);

async function centreOf(cell: Locator) {
  const { x, y, width, height } = await cell.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragWithMouse(phone: Phone, from: Locator, to: Locator) {
  const [start, end] = [await centreOf(from), await centreOf(to)];
  await phone.page.mouse.move(start.x, start.y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(end.x, end.y, { steps: 5 });
  await phone.page.mouse.up();
}

/** Moves a finger between two points, after `whileHeld` if there is one. The phone needs `hasTouch`. */
export async function swipe(phone: Phone, from: Locator, to: Locator, whileHeld?: () => Promise<unknown>) {
  const [start, end] = [await centreOf(from), await centreOf(to)];
  const browser = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, ...touchPoints) => browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  const part = (share: number) => ({ x: start.x + (end.x - start.x) * share, y: start.y + (end.y - start.y) * share });
  const landing = touch("touchStart", start);
  // A swipe doesn't wait for an answer, which on a busy machine would take as long as a hold.
  if (whileHeld) await landing.then(whileHeld);
  await Promise.all([landing, touch("touchMove", part(0.25))]);
  for (const share of [0.5, 0.75, 1]) await touch("touchMove", part(share));
  await touch("touchEnd");
}
