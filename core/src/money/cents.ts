import { z } from "zod";

/** Whole US cents. */
export type Cents = number;

/** The largest single amount that a person can enter: $1,000,000. */
export const MAX_AMOUNT: Cents = 100_000_000;

/** An amount that the server reports. */
export const centsSchema = z.int();

/** An amount that a person enters. */
export const enteredCents = (label: string, { min = 0, max = MAX_AMOUNT } = {}) =>
  z
    .int({
      error: ({ input }) => (input == null ? `${label} is required.` : `${label} must be a whole number of cents.`),
    })
    .min(min, `${label} must be at least ${formatPrice(min)}.`)
    .max(max, `${label} can be at most ${formatPrice(max)}.`);

/** `$1,200.00`, for receipts and totals. */
export function formatCents(amount: Cents): string {
  const size = Math.abs(amount);
  const dollars = String(Math.floor(size / 100)).replace(/\B(?=(\d{3})+$)/g, ",");
  return `${amount < 0 ? "-" : ""}$${dollars}.${String(size % 100).padStart(2, "0")}`;
}

/** `$40` or `$40.50`, for rates and prices. */
export const formatPrice = (amount: Cents): string => formatCents(amount).replace(/\.00$/, "");

export type TypedAmount = { cents: Cents | null; problem?: never } | { cents?: never; problem: string };

/** Reads dollars as people type them. A blank field is `null`, and a comma that could be a decimal mark is refused. */
export function readDollars(typed: string): TypedAmount {
  const text = typed.trim().replace(/^\$\s*/, "");
  if (text === "") return { cents: null };

  const match = /^(\d{0,12}|[1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d*))?$/.exec(text);
  if (!match || text === ".") {
    return {
      problem: text.includes(",")
        ? "Use a point for cents and commas only for thousands, like 1,200.50."
        : "Enter an amount in dollars, like 40 or 40.50.",
    };
  }
  const [, dollars = "", fraction = ""] = match;
  if (fraction.length > 2) return { problem: "Use at most two digits after the point, like 40.50." };
  return { cents: Number(dollars.replaceAll(",", "")) * 100 + Number(fraction.padEnd(2, "0")) };
}
