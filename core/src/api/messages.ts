import type { z } from "zod";

import { countOf } from "../text/index.ts";

const KINDS: Record<string, string> = {
  string: "Enter this as text.",
  number: "Enter a number.",
  int: "Enter a whole number.",
  boolean: "Choose yes or no.",
  array: "Send a list.",
  object: "Send a JSON object.",
};

function describeBound(origin: string, bound: number | bigint, side: "least" | "most", isInclusive = true): string {
  if (origin === "string") return `Use at ${side} ${countOf(Number(bound), "character")}.`;
  if (origin === "array") return `Choose at ${side} ${bound}.`;
  if (Math.abs(Number(bound)) >= Number.MAX_SAFE_INTEGER) return "That number is too large.";
  if (!isInclusive) return `Enter a number ${side === "least" ? "above" : "below"} ${bound}.`;
  return `Enter ${bound} or ${side === "least" ? "more" : "less"}.`;
}

/** What to say where a schema gives no message of its own. Zod's defaults are written for programmers. */
export function plainMessage(issue: z.core.$ZodRawIssue): string {
  const isMissing = issue.input === undefined || issue.input === null;
  switch (issue.code) {
    case "invalid_type":
      return isMissing ? "This is required." : (KINDS[issue.expected] ?? "That isn't valid.");
    case "too_small":
      return describeBound(issue.origin, issue.minimum, "least", issue.inclusive);
    case "too_big":
      return describeBound(issue.origin, issue.maximum, "most", issue.inclusive);
    case "invalid_value":
      return `Choose one of: ${issue.values.join(", ")}.`;
    case "invalid_format":
      return "That isn't written in the expected way.";
    default:
      return isMissing ? "This is required." : "That isn't valid.";
  }
}
