import { expect, test } from "vitest";

import { requiredLine, typedLine, typedText } from "./index.ts";

test.each([
  ["Saw\u0007\u001b\u007f\u009b", "Saw"],
  ["Table \r\n saw\tand\u2028stand", "Table saw and stand"],
  ["\ufeff\u202a+1\u00a0512\u200b\u202c\u200e", "+1 512"],
  ["Cafe\u0301 👩‍🔧", "Café 👩‍🔧"],
])("%j is the line %j", (typed, line) => expect(typedLine("A title", 80).parse(typed)).toBe(line));

test("longer text keeps its lines and tabs, and no other control character", () => {
  expect(typedText("A note", 80).parse("One\r\n\tTwo\u0008\u000bThree")).toBe("One\n\tTwo\nThree");
});

test("a line with nothing to see is missing", () => {
  expect(requiredLine("A title", 80).safeParse("\u200b\u0001 ").error?.issues[0]?.message).toBe("A title is required.");
});
