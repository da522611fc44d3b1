import assert from "node:assert/strict";

import { sql } from "kysely";

import { TEST_TOKENS } from "@peer-rental/core/payments";
import { DAY_MS } from "@peer-rental/core/time";

import type { HoldableClock } from "../../src/kernel/clock.ts";
import { wallTimeAt } from "../../src/kernel/zones.ts";
import { uploadPhoto } from "../support/media.ts";
import { addMethod } from "../support/payments.ts";
import { START, TestServer } from "../support/server.ts";
import type { Deal, Item, Sale } from "./model.ts";
import { DEATH, MortalProcess } from "./process.ts";
import { FaultyProvider } from "./provider.ts";
import { Random, type Weights } from "./random.ts";

export interface Person {
  id: string;
  name: string;
  token: string;
  /** A renter's saved methods, by test token. */
  methods?: Record<string, string>;
  photo?: string;
}

export interface Call {
  by: Person;
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  body?: any;
  key?: string;
  /** The booking that it concerns. */
  deal?: Deal;
  /** Under a new key it would rightly take effect again. */
  keepsKey?: boolean;
  /** Runs after every try. The answer is missing if the process died. */
  after?: (answer?: Answer) => unknown;
}

export interface Answer {
  status: number;
  body: any;
}

const METHOD_WEIGHTS = {
  card_ok: 8,
  card_timeout: 3,
  card_capture_fails: 2,
  card_declined: 1,
  bank_ok: 2,
  bank_returned: 2,
  bank_closed: 0.5,
};

/** One marketplace with its people, and all that the simulation knows of it. */
export class World {
  readonly random: Random;
  readonly process = new MortalProcess();
  readonly provider: FaultyProvider;
  readonly server: TestServer;
  readonly trace: string[] = [];
  /** How often each fault and each move has happened. */
  readonly tally: Record<string, number> = {};
  readonly renters: Person[] = [];
  readonly owners: Person[] = [];
  admin: Person;
  readonly items: Item[] = [];
  readonly deals: Deal[] = [];
  readonly sales: Sale[] = [];
  private serials = 0;

  constructor(
    readonly seed: number,
    database?: "postgres",
  ) {
    this.random = new Random(`people ${seed}`);
    this.provider = new FaultyProvider(new Random(`provider ${seed}`), this.process, (fault) => this.note(fault));
    let ids = 0;
    this.server = new TestServer({
      database,
      pool: this.process.wrap,
      clock: { now: () => new Date(START) },
      newId: () => `00000000-0000-7000-8000-${String(++ids).padStart(12, "0")}`,
      providers: ({ payments }) => ({ payments: this.provider.wrap(payments) }),
    });
  }

  async open() {
    const { server } = this;
    await server.start();
    await this.query("set synchronous_commit = off");
    // Other chores and the sockets move no money, and would take much of the run.
    await this.query("delete from jobs where kind not in ('payments.read-notices', 'requests.forget-keys')");
    server.ctx.bus.publish = () => {};
    // Some worlds live through a change of the clocks.
    await this.travel(this.random.between(0, 365) * DAY_MS);

    const join = async (name: string, fields = {}) => {
      const user = await server.user({ displayName: `Sample ${name}`, ...fields });
      return { user, person: { id: user.id, token: user.token, name } as Person };
    };
    this.admin = (await join("admin", { admin: true })).person;
    for (const number of [1, 2, 3]) {
      const { user, person } = await join(`owner ${number}`, { owner: true });
      this.owners.push({ ...person, photo: await uploadPhoto(user) });
    }
    for (const number of [1, 2, 3, 4]) {
      const { user, person } = await join(`renter ${number}`);
      const methods = {};
      for (const token of TEST_TOKENS) methods[token] = await addMethod(user, token);
      this.renters.push({ ...person, methods });
    }
  }

  async close() {
    this.process.disconnect();
    await this.server.stop();
  }

  get now(): number {
    return this.server.ctx.clock.now().getTime();
  }

  get today(): string {
    return wallTimeAt(new Date(this.now), "America/Chicago").slice(0, 10);
  }

  get openDeals(): Deal[] {
    return this.deals.filter((deal) => !deal.isOver);
  }

  get openSales(): Sale[] {
    return this.sales.filter((sale) => !sale.isOver);
  }

  serial = () => ++this.serials;

  log(line: string): void {
    this.trace.push(line.replaceAll(/00000000-0000-7000-8000-0*/g, "#"));
  }

  count(what: string): void {
    this.tally[what] = (this.tally[what] ?? 0) + 1;
  }

  note(fault: string): void {
    this.count(fault);
    this.log(`    (${fault})`);
  }

  /** Favours what has seldom happened, so that a short run still tries everything. */
  choose<Choice extends string>(kind: string, weights: Weights<Choice>): Choice {
    const choice = this.random.weighing(
      Object.keys(weights) as Choice[],
      (choice) => weights[choice] * (1 + 4 / (1 + (this.tally[`${kind} ${choice}`] ?? 0)) ** 2),
    );
    this.count(`${kind} ${choice}`);
    return choice;
  }

  anyMethod = (renter: Person) => renter.methods[this.choose("method", METHOD_WEIGHTS)];

  anyCard = (renter: Person) =>
    renter.methods[this.random.among({ card_ok: 5, card_timeout: 2, card_capture_fails: 1, card_declined: 2 })];

  /** The result has camel-case keys. */
  async query(text: string): Promise<any[]> {
    return (await sql.raw(text).execute(this.server.ctx.db)).rows;
  }

  async send({ by, method = "POST", path, body, key }: Call): Promise<Answer> {
    const isRead = method === "GET";
    if (!isRead) this.log(`  ${by.name}: ${method} ${path} ${JSON.stringify(body ?? {})} ${key ?? ""}`);
    const response = await this.server.marketplace.http.inject({
      method,
      url: path,
      payload: body,
      headers: { authorization: `Bearer ${by.token}`, ...(key && { "idempotency-key": key }) },
    });
    const answer = { status: response.statusCode, body: response.json() };
    if (!isRead) this.log(`    ${answer.status} ${answer.body.message ?? answer.body.status ?? ""}`);
    return answer;
  }

  /** For a call that has no reason to fail. */
  async ask(by: Person, method: Call["method"], path: string, body?: unknown): Promise<any> {
    const answer = await this.send({ by, method, path, body });
    assert.equal(answer.status, 200, `${method} ${path} was refused: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  read = (by: Person, path: string) => this.ask(by, "GET", path);

  async travel(milliseconds: number, { sweeping = true } = {}): Promise<void> {
    const clock = this.server.ctx.clock as HoldableClock;
    const to = new Date(this.now + milliseconds);
    this.log(`  clock: ${to.toISOString()}${sweeping ? "" : ", with no sweep"}`);
    if (sweeping) await this.server.marketplace.sweeper.travel(clock, to);
    else clock.heldAt = to;
  }

  /** Every 500 and every failed job is logged, so this also finds those. */
  assertNoErrors(): void {
    const errors = this.server.errors.splice(0).filter(({ err }: any) => err?.message !== DEATH);
    assert.ok(errors.length === 0, `The server logged an error: ${JSON.stringify(errors[0])}`);
  }
}
