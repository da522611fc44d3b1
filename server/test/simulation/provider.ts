import type { Answer, OperationKind, PaymentsProvider } from "../../src/providers/payments/index.ts";
import type { MortalProcess } from "./process.ts";
import type { Random } from "./random.ts";

const UNKNOWN: Answer = { status: "unknown" };
const DECLINED: Answer = { status: "declined", reason: "The bank said no." };
const CALL_FAULTS = { none: 80, declined: 6, lost: 4, "delivered late": 2, "answer lost": 6, "connection reset": 2 };
const NOTICE_FAULTS = { none: 4, delayed: 2, lost: 1, repeated: 3 };

/** The local provider, behind a network and a bank that can't be relied on. */
export class FaultyProvider {
  weather: "calm" | "rough" | "outage" = "calm";
  /** The provider itself, for the checks. */
  books: PaymentsProvider;
  /** Only the nightly reconciliation can then find that news. */
  hasLostNewsOfDispute = false;
  private readonly arrived = new Set<string>();
  private readonly declined = new Set<string>();
  private readonly fullCards = new Set<string>();
  private readonly underWay: (() => Promise<unknown>)[] = [];
  private readonly oldNotices: { id: string; key: string }[] = [];

  constructor(
    private readonly random: Random,
    private readonly process: MortalProcess,
    private readonly note: (fault: string) => void,
  ) {}

  wrap(books: PaymentsProvider): PaymentsProvider {
    this.books = books;
    const kinds: OperationKind[] = ["hold", "capture", "release", "refund", "payout"];
    const { isTestMode, ...ownCalls } = books;
    const calls = {
      ...ownCalls,
      ...Object.fromEntries(kinds.map((kind) => [kind, (call) => this.send(kind, call)])),
      lookUp: (keys: string[]) => this.lookUp(keys),
      notices: () => this.notices(),
    };
    const mortal =
      (call) =>
      async (...parameters) => {
        this.process.passPoint();
        const answer = await call(...parameters);
        this.process.passPoint();
        return answer;
      };
    const mortalCalls = Object.entries(calls).map(([name, call]) => [name, mortal(call)]);
    return { isTestMode, ...Object.fromEntries(mortalCalls) };
  }

  /** Calls that timed out long ago reach the provider after all. */
  async deliverLateCalls(): Promise<void> {
    for (const deliver of this.random.shuffled(this.underWay.splice(0))) await deliver();
  }

  /** A card that has declined a hold tends to decline the next one too. */
  private anyFault({ instrumentId }) {
    return this.fullCards.delete(instrumentId) && this.random.chance(0.5) ? "declined" : this.random.among(CALL_FAULTS);
  }

  private async send(kind: OperationKind, call: any): Promise<Answer> {
    const deliver = async () => {
      if (this.declined.has(call.key)) return DECLINED;
      this.arrived.add(call.key);
      return this.books[kind](call);
    };
    if (this.weather === "outage") return UNKNOWN;
    const fault = this.weather === "calm" ? "none" : this.anyFault(call);
    const cannotDecline = kind === "release" || this.arrived.has(call.key);
    if (fault === "none" || (fault === "declined" && cannotDecline)) return deliver();

    this.note(`call ${fault}`);
    if (fault === "declined") {
      this.declined.add(call.key);
      if (kind === "hold") this.fullCards.add(call.instrumentId);
      return DECLINED;
    }
    if (fault === "delivered late") this.underWay.push(deliver);
    if (fault === "answer lost" || fault === "connection reset") await deliver();
    if (fault === "connection reset") throw new Error("The connection was reset.");
    return UNKNOWN;
  }

  private async lookUp(keys: string[]): Promise<(Answer | null)[]> {
    return (await this.books.lookUp(keys)).map((answer, index) => {
      if (this.weather === "outage" || (this.weather === "rough" && this.random.chance(0.1))) return UNKNOWN;
      return this.declined.has(keys[index]) ? DECLINED : answer;
    });
  }

  private async notices() {
    const due = (await this.books.notices()).sort((a, b) => a.id.localeCompare(b.id));
    if (this.weather === "calm" || due.length === 0) return due;

    const delivered = [];
    for (const notice of due) {
      const fault = this.random.among(NOTICE_FAULTS);
      if (fault !== "none") this.note(`notice ${fault}`);
      this.oldNotices.push(notice);
      if (fault === "lost") await this.books.acknowledge([notice.id]);
      if (fault === "lost" && notice.id.includes("dispute")) {
        this.hasLostNewsOfDispute = true;
        this.note("notice of a dispute lost");
      }
      if (fault === "none") delivered.push(notice);
      if (fault === "repeated") delivered.push(notice, notice, this.random.oneOf(this.oldNotices));
    }
    return this.random.shuffled(delivered);
  }
}
