import assert from "node:assert/strict";

import { CompiledQuery } from "kysely";

import type { HoldableClock } from "../../src/kernel/clock.ts";
import { uploadPhoto } from "../support/media.ts";
import { addMethod } from "../support/payments.ts";
import { START, TestServer } from "../support/server.ts";
import { startJournal } from "./journal.ts";
import { DAY, wallTimeOf } from "./model/clock.ts";
import type { History, Request } from "./model/history.ts";
import type { Terms } from "./model/line.ts";
import type { Rental } from "./model/rental.ts";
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
  /** Where an owner keeps their items. */
  zip?: string;
}

export interface Item {
  id: string;
  owner: Person;
  terms: Terms;
  isInstant?: boolean;
  deliveryFee: number;
  salePrice: number | null;
}

/** A booking. */
export interface Deal {
  id: string;
  renter: Person;
  owner: Person;
  rental: Rental;
  history: History;
  bookedDeposit: number;
  /** The last entry of the journal that its history has had. */
  followed: number;
  /** `late`: the renter keeps the items. `forgotten`: the owner doesn't mark their return. `absent`: nobody comes. */
  habit: "prompt" | "late" | "forgotten" | "absent";
  awaitsAnswer: boolean;
  isOver?: boolean;
}

export interface Sale {
  id: string;
  buyer: Person;
  item: Item;
  tax: number;
  mayBeConfirmed?: boolean;
  isOver?: boolean;
}

export interface Call extends Partial<Pick<Request, "move" | "note">> {
  by: Person;
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  body?: any;
  key?: string;
  /** The booking that it concerns. */
  deal?: Deal;
  /** Runs after every try. The answer is missing if the process died. */
  after?: (answer?: Answer) => unknown;
}

export interface Answer {
  status: number;
  body: any;
}

export const METHOD_WEIGHTS = {
  card_ok: 8,
  card_timeout: 3,
  card_capture_fails: 2,
  card_declined: 1,
  card_disputed: 0.8,
  card_dispute_won: 1.2,
  bank_ok: 2,
  bank_returned: 1.5,
  bank_closed: 0.5,
  bank_unverified: 1,
};
const CARD_WEIGHTS = {
  card_ok: 6,
  card_timeout: 2,
  card_capture_fails: 1,
  card_declined: 1.5,
  card_disputed: 0.4,
  card_dispute_won: 0.6,
};
const OWNERS_ZIPS = ["78704", "78701", "78745"];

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
  /** In thousandths of a percent, by state or ZIP code. */
  taxRates = new Map<string, number>();
  /** What has been asked about bookings, under the names that the server gives their keys. */
  readonly requests = new Map<string, Request>();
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
    await this.query("delete from jobs where kind not like 'payments.%' and kind <> 'requests.forget-keys'");
    await startJournal(this);
    server.ctx.bus.publish = () => {};
    // Some worlds live through a change of the clocks.
    await this.travel(this.random.between(0, 365) * DAY);

    const join = async (name: string, fields = {}) => {
      const user = await server.user({ displayName: `Sample ${name}`, ...fields });
      return { user, person: { id: user.id, token: user.token, name } as Person };
    };
    this.admin = (await join("admin", { admin: true })).person;
    for (const [index, zip] of OWNERS_ZIPS.entries()) {
      const { user, person } = await join(`owner ${index + 1}`, { owner: true });
      this.owners.push({ ...person, zip, photo: await uploadPhoto(user) });
    }
    for (const number of [1, 2, 3, 4]) {
      const { user, person } = await join(`renter ${number}`);
      const methods = {};
      for (const token of Object.keys(METHOD_WEIGHTS)) methods[token] = await addMethod(user, token);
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
    return wallTimeOf(this.now).slice(0, 10);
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

  anyCard = (renter: Person) => renter.methods[this.random.among(CARD_WEIGHTS)];

  taxRateOf = ({ zip }: Person) => this.taxRates.get(zip) ?? this.taxRates.get("TX") ?? 0;

  withKey = (call: Call): Call => ({ ...call, key: call.key ?? `key-${this.serial()}` });

  /** The result has camel-case keys. */
  async query(text: string, parameters: unknown[] = []): Promise<any[]> {
    const { db } = this.server.ctx;
    return (await db.executeQuery(CompiledQuery.raw(text, parameters))).rows;
  }

  async send({ by, method = "POST", path, body, key, move, note }: Call): Promise<Answer> {
    const terms = body?.listingId && this.items.find(({ id }) => id === body.listingId)?.terms;
    if (move) this.requests.set(`${by.id}:${key}`, { move, body, note, terms });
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
