import { BaseSequencer, type TestSpecification } from "vitest/node";

/** These take minutes. Vitest guesses from a file's size, and one that it started last would hold up the whole run. */
const LONGEST = /every-screen|simulation\.test|crashes|trial-|calendar\/model/;

export class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const rank = ({ moduleId }: TestSpecification) => (LONGEST.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).toSorted((a, b) => rank(a) - rank(b));
  }
}
