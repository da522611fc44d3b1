import { MINUTE_MS } from "@peer-rental/core/time";

import { ERRANDS } from "./errands.ts";
import { follow } from "./journal.ts";
import { look } from "./look.ts";
import { nextOn } from "./moves.ts";
import { order } from "./orders.ts";
import { nextOnSale, purchase } from "./sales.ts";
import type { Answer, Call, World } from "./world.ts";

const OPEN_BOOKINGS = 8;
/** No status stands in the way of these, so only the key keeps a retry from moving money twice. */
const REPEATS_ITS_EFFECT = ["refund", "discount", "addCharge"];
const ERRAND_WEIGHTS = Object.fromEntries(Object.entries(ERRANDS).map(([name, [weight]]) => [name, weight]));

/** Takes the world's steps. A step is one thing that someone does, or one move of the clock, with its faults. */
export class Stepper {
  /** Calls that someone may send again: all that got no clear answer, and some that did. */
  private readonly repeatable: Call[] = [];
  private outageStepsLeft = 0;

  constructor(private readonly world: World) {}

  async step(): Promise<void> {
    const { world } = this;
    const { random, provider } = world;
    if (this.outageStepsLeft-- <= 0 && random.chance(world.tally.outage ? 0.006 : 0.03)) {
      this.outageStepsLeft = random.between(2, 8);
      world.note("outage");
    }
    provider.weather = this.outageStepsLeft > 0 ? "outage" : "rough";
    if (random.chance(0.1)) await provider.deliverLateCalls();

    let next: Call | number | undefined;
    while (next === undefined) next = await this.chooseNext();
    await (typeof next === "number" ? this.wait(next) : this.call(next));
  }

  private anyDeal() {
    const { random, openDeals } = this.world;
    return random.weighing(openDeals, ({ awaitsAnswer }) => (awaitsAnswer ? 6 : 1));
  }

  private async chooseNext(): Promise<Call | number | undefined> {
    const { world, repeatable } = this;
    const open = world.openDeals.length;
    const kind = world.random.among({
      order: open < OPEN_BOOKINGS ? 18 : 1,
      booking: open > 0 ? 90 : 0,
      purchase: 4,
      sale: Math.min(world.openSales.length * 8, 16),
      errand: 20,
      retry: Math.min(repeatable.length * 8, 20),
      minutes: 2,
    });
    if (kind === "order") return order(world);
    if (kind === "booking") return nextOn(world, this.anyDeal());
    if (kind === "purchase") return purchase(world);
    if (kind === "sale") return nextOnSale(world, world.random.oneOf(world.openSales));
    if (kind === "errand") return ERRANDS[world.choose("errand", ERRAND_WEIGHTS)][1](world);
    if (kind === "minutes") return world.random.between(1, 20 * MINUTE_MS);

    const [call] = repeatable.splice(world.random.between(0, repeatable.length - 1), 1);
    if (call.deal) await look(world, call.deal, "renter");
    return this.again(call);
  }

  private again(call: Call): Call {
    const keepsKey = this.world.random.chance(0.65);
    this.world.count(`retry under ${keepsKey ? "the same key" : "a new key"}`);
    return keepsKey ? call : { ...call, key: undefined };
  }

  private async call(unkeyed: Call): Promise<void> {
    const { world } = this;
    const call = world.withKey(unkeyed);
    let answer: Answer | undefined;
    const send = async () => (answer = await world.send(call));
    const died = await this.withFaults("request", send, async () => {
      const rival = world.random.among({ twin: 2, move: call.deal ? 4 : 0, sweep: 2 });
      if (rival === "twin") {
        const twin = this.again(call);
        // Within one process, a repeat under the same key waits for the first request, so it can only come later.
        return twin.key ? void this.repeatable.push(twin) : this.interject(twin);
      }
      if (rival === "move") return this.interject(await nextOn(world, call.deal));
      return world.travel(world.random.between(0, 15 * MINUTE_MS));
    });
    if (call.deal) await follow(world, call.deal);
    if (call.move === "extend" || call.move === "change") call.deal.awaitsAnswer = true;
    await call.after?.(died ? undefined : answer);
    const isForgotten = !died && REPEATS_ITS_EFFECT.includes(call.move) && world.random.chance(0.4);
    if (isForgotten) await this.forgetAnswer(call);
    if (died || isForgotten || answer.status === 504 || world.random.chance(0.05)) this.repeatable.push(call);
  }

  /** As if the process had died just before storing it. A random death seldom falls on that one statement. */
  private async forgetAnswer({ by, key }: Call): Promise<void> {
    this.world.note("answer never stored");
    await this.world.query("update request_keys set response = null where key = $1", [`${by.id}:${key}`]);
  }

  private async wait(milliseconds: number): Promise<void> {
    const { world } = this;
    if (world.random.chance(0.15)) return world.travel(milliseconds, { sweeping: false });
    await this.withFaults(
      "sweep",
      () => world.travel(milliseconds),
      async () => this.anyDeal() && this.interject(await nextOn(world, this.anyDeal())),
    );
  }

  private async interject(call: Call | number | undefined): Promise<void> {
    if (typeof call !== "object") return;
    const answer = await this.world.send(this.world.withKey(call));
    await call.after?.(answer);
  }

  /** Says whether the process died. */
  private async withFaults(kind: "request" | "sweep", work: () => Promise<unknown>, meanwhile: () => Promise<unknown>) {
    const { world } = this;
    const { random, process } = world;
    const fault = random.among({ none: 60, death: 25, interruption: 15 });
    if (fault === "interruption") {
      await process.pausingAfter(random.between(1, kind === "sweep" ? 30 : 14), work, () => {
        world.note("interruption");
        return meanwhile();
      });
      return false;
    }
    const points = fault === "death" ? random.between(0, random.oneOf([30, 80, 160])) : Infinity;
    const died = await process.dyingAfter(points, work);
    if (died) world.note(`death in a ${kind}`);
    return died;
  }
}
