import { expect, test } from "vitest";

import { ROOT } from "../../../../scripts/steps.js";
import { findProgram } from "../../support/programs.ts";
import { BUGS, applyPatch } from "./patches.ts";

test.runIf(findProgram(["git"])).each(BUGS)("the planted bug %s still applies", (bug) => {
  expect(() => applyPatch(bug, ROOT, "--check")).not.toThrow();
});
