import { expect, test } from "vitest";

import { parseReference } from "./index.ts";

test.each(["F4A0B5C7", " f4a0b5c7\n", "Ref. F4A0B5C7", "reference: f4a0b5c7", "#F4A0B5C7"])(
  "%j is a reference",
  (text) => expect(parseReference(text)).toBe("F4A0B5C7"),
);

test.each(["", "F4A0B5C", "5125550188", "f4a0b5c7@example.com"])("%j is not a reference", (text) =>
  expect(parseReference(text)).toBeUndefined(),
);
