import { setImmediate as nextTurn } from "node:timers/promises";

import { tooIntricate } from "./unreadable.ts";

/** What each piece of work takes, measured roughly, in tenths of a microsecond. */
const COSTS = {
  character: 0.3,
  line: 10,
  component: 40,
  date: 10,
  rule: 50,
  period: 5,
  candidate: 0.4,
  occurrence: 15,
  zone: 3000,
  offset: 100,
};
const MAX_COST = 5_500_000;
/** For work that has no place to pause, such as reading one event or one zone. */
const MAX_UNBROKEN_COST = 800_000;
const TURN_MS = 10;

/** The work of reading one file. It is counted, not timed, so a file gets the same answer on a busy server. */
export class Effort {
  private spent = 0;
  private spentAtPause = 0;
  private turnEnds = performance.now() + TURN_MS;

  spend(work: keyof typeof COSTS, count = 1): void {
    this.spent += COSTS[work] * count;
    if (this.spent > MAX_COST || this.spent - this.spentAtPause > MAX_UNBROKEN_COST) throw tooIntricate();
  }

  /** Lets other requests in, once this file has had its turn. */
  async giveWay(): Promise<void> {
    this.spentAtPause = this.spent;
    if (performance.now() < this.turnEnds) return;
    await nextTurn();
    this.turnEnds = performance.now() + TURN_MS;
  }
}
