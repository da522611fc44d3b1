import assert from "node:assert/strict";
import fs from "node:fs";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

import type { Page } from "playwright-core";
import { expect } from "vitest";

type Name = string | RegExp;
const TAPPABLE = ["button", "tab", "link", "radio", "checkbox", "switch"] as const;

const AXE_SOURCE = fs.readFileSync(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8");
/** `region` is among the slowest rules, and is never serious. No rule that is on needs style sheets or media fetched. */
const AXE_OPTIONS = { resultTypes: ["violations"], preload: false, rules: { region: { enabled: false } } };
const COLOUR_RULES = ["color-contrast", "link-in-text-block"];

/** The app in a browser, driven by what a person sees and a screen reader says. */
export class Phone {
  consoleErrors: string[] = [];

  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {
    page.on("pageerror", (error) => this.consoleErrors.push(String(error.stack)));
    page.on("console", (message) => {
      // Chromium itself reports every refused or cut request, which tests cause on purpose.
      const isNetworkReport = /^Failed to load resource|^WebSocket connection to/.test(message.text());
      if (message.type() === "error" && !isNetworkReport) this.consoleErrors.push(message.text());
    });
  }

  goTo(path: string) {
    return this.page.goto(`${this.serverUrl}/app${path}`);
  }

  /** A control by its accessible name. Text must match the whole name. Of several, the topmost layer's wins. */
  control(name: Name) {
    return TAPPABLE.map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((a, b) => a.or(b))
      .last();
  }

  field(label: Name) {
    return this.page.getByRole("textbox", { name: label, exact: true }).last();
  }

  text(text: Name) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A tab answers to its plain name even while it has a badge. */
  tap(name: Name) {
    const badged = this.page.getByRole("tab", { name: `${name}, ` });
    return this.control(name).or(badged).last().click();
  }

  type(label: Name, text: string) {
    return this.field(label).fill(text);
  }

  async see(...texts: Name[]) {
    for (const text of texts) await this.text(text).first().waitFor();
  }

  /** Waits until the text can be read without scrolling: whole, inside the viewport, and under nothing else. */
  async seeRefusal(text: Name) {
    await this.see(text);
    const isInView = () =>
      this.text(text).evaluateAll((nodes) =>
        nodes.some((node) => {
          const { left, right, top, bottom } = node.getBoundingClientRect();
          // A point outside the viewport has no element at all.
          return [top + 2, bottom - 2].every((y) => node.contains(document.elementFromPoint((left + right) / 2, y)));
        }),
      );
    await expect.poll(isInView, { message: `"${text}" is out of view or covered`, timeout: 10_000 }).toBe(true);
  }

  seeNo(text: Name) {
    return this.text(text).first().waitFor({ state: "detached" });
  }

  /** Saves a picture in e2e/shots, which git ignores. */
  async shot(name: string) {
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.screenshot({
      animations: "disabled",
      path: fileURLToPath(new URL(`../shots/${name}.png`, import.meta.url)),
    });
  }

  /** Takes a picture of the screen, and fails the test if it has an access fault. */
  async inspect(name: string) {
    const faults = await this.accessFaults();
    await this.shot(name);
    assert.deepEqual(faults, []);
  }

  /** What axe rates serious or critical, and controls smaller than 44 points. A second theme differs only in colour. */
  async accessFaults({ coloursOnly = false } = {}): Promise<string[]> {
    if (!(await this.page.evaluate(() => "axe" in window))) await this.page.evaluate(AXE_SOURCE);
    const options = { ...AXE_OPTIONS, ...(coloursOnly && { runOnly: COLOUR_RULES }) };
    return this.page.evaluate(
      async ({ roles, options }) => {
        // Toasts and dialogs fade by script, which `getAnimations` misses. What shows progress never stops.
        const fades = () =>
          [...document.querySelectorAll("[style*=opacity]:not([role=progressbar], [role=progressbar] *)")]
            .map((node) => node.style.opacity)
            .join();
        const isAnimating = () =>
          document
            .getAnimations()
            .some(({ playState, effect }) => playState === "running" && effect.getTiming().iterations !== Infinity);
        const isStillAt = async (before) => {
          for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
          return !isAnimating() && fades() === before;
        };

        // Text that is half faded has no true contrast, so a result counts only if nothing faded around it.
        let violations;
        while (!violations) {
          const before = fades();
          if (!(await isStillAt(before))) continue;
          const found = (await window.axe.run(options)).violations;
          if (found.length === 0 || (await isStillAt(before))) violations = found;
        }
        const serious = violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`),
          );
        const small = [
          ...document.querySelectorAll(`input, textarea, button, ${roles.map((role) => `[role=${role}]`)}`),
        ]
          .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
          .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`);
        return [...serious, ...small];
      },
      { roles: TAPPABLE, options },
    );
  }
}
