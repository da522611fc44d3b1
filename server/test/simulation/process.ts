import { setImmediate as nextTurnOfLoop } from "node:timers/promises";

import type { PostgresPool, PostgresPoolClient } from "kysely";

export const DEATH = "The process died.";

/**
 * Stands between the server and its database. There is one connection and callers take turns, so work that the server
 * starts in parallel always interleaves in the same way, and it can be killed or paused at a numbered point.
 */
export class MortalProcess {
  /** A point is a statement, a commit, or either side of a call to the provider. */
  private pointsLeft = Infinity;
  private pause?: { turnsLeft: number; meanwhile: () => Promise<void> };
  private lastTurn = Promise.resolve();
  private opened: PostgresPool;
  /** Taken at the first statement, since the embedded database has only the one and the server's start needs it. */
  private connection?: Promise<PostgresPoolClient>;
  disconnect = async () => (await this.connection)?.release();

  wrap = (opened: PostgresPool) => {
    this.opened = opened;
    return { connect: () => this.connect(), end: async () => {} } as never;
  };

  passPoint(): void {
    if (--this.pointsLeft < 0) throw new Error(DEATH);
  }

  /** Once it has died, every later statement and call of `work` fails too, so no catch block can tidy up. */
  async dyingAfter(points: number, work: () => Promise<unknown>): Promise<boolean> {
    this.pointsLeft = points;
    const [outcome] = await Promise.allSettled([work()]);
    await this.idle();
    const died = this.pointsLeft < 0;
    this.pointsLeft = Infinity;
    if (outcome.status === "rejected" && outcome.reason.message !== DEATH) throw outcome.reason;
    return died;
  }

  /** Stops `work` between two of its transactions or lone statements, for as long as `meanwhile` takes. */
  async pausingAfter(turns: number, work: () => Promise<unknown>, meanwhile: () => Promise<unknown>): Promise<void> {
    let interruption: Promise<unknown>;
    this.pause = {
      turnsLeft: turns,
      meanwhile: async () => void (await Promise.allSettled([(interruption = meanwhile())])),
    };
    await work();
    this.pause = undefined;
    await interruption;
  }

  private async idle(): Promise<void> {
    for (let seen; seen !== this.lastTurn; await nextTurnOfLoop()) await (seen = this.lastTurn);
  }

  private async connect() {
    const previousTurn = this.lastTurn;
    let release: () => void;
    this.lastTurn = new Promise((resolve) => (release = resolve));
    await previousTurn;

    if (this.pause && this.pause.turnsLeft-- === 0) {
      const { meanwhile } = this.pause;
      // Lets the paused work's other branches join its queue, which is then set aside.
      await nextTurnOfLoop();
      const pausedQueue = this.lastTurn;
      this.lastTurn = Promise.resolve();
      await meanwhile();
      this.lastTurn = pausedQueue;
    }
    return { query: (text: string, parameters: unknown[]) => this.query(text, parameters), release };
  }

  private async query(text: string, parameters: unknown[]) {
    // PostgreSQL itself rolls back when a client dies.
    if (text !== "rollback") this.passPoint();
    return (await (this.connection ??= this.opened.connect())).query(text, parameters);
  }
}
