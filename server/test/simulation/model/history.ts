import assert from "node:assert/strict";

import { HOUR } from "./clock.ts";
import { type Line, type Terms, dueAt, moved, substituted, withoutLateTimeAfterReturn } from "./line.ts";
import type { Rental } from "./rental.ts";

/** What someone asked for, in the simulation's own words. */
export interface Request {
  move: string;
  body?: any;
  /** The extra charge that it accepts, by its note. */
  note?: string;
  /** Those of the item that the owner offers in another's place. */
  terms?: Terms;
  /** Since when an item that the booking waits for has been due from someone else. */
  dueElsewhereAt?: number;
}

/** Something that the server says has happened to a booking. */
export interface Event {
  kind: string;
  by: string | null;
  at: number;
  text: string;
}

/** Applies to a rental, in order, the requests that took effect and what came of them. */
export class History {
  private request: Request = { move: "checkout" };
  private readonly eventsOfRequest = new Set<string>();
  private wasApprovalGiven = false;
  private readonly charges = new Map<string, number>();
  private proposal?: Request & { by: string; at: number; lineIds: string[]; isAccepted?: boolean };
  private lateBill: Line[];
  private award: { amount: number; isAccepted: boolean; fromDeposit: number };

  constructor(private readonly rental: Rental) {}

  noteRequest(request: Request): void {
    const { rental } = this;
    const { move, body, note } = (this.request = request);
    this.eventsOfRequest.clear();
    if (move === "approve") this.wasApprovalGiven = true;
    if (move === "acceptChange" || move === "approveExtension") this.proposal.isAccepted = true;
    if (move === "acceptCharge") rental.extras += this.charges.get(note);
    if (move === "decideCharge") rental.extras += body.amount;
    if (move === "acceptClaim" || move === "approveClaim") {
      const amount = body.amount ?? body.expectedAmount;
      this.award = { amount, isAccepted: move === "acceptClaim", fromDeposit: Math.min(amount, rental.depositLeft) };
    }
  }

  noteEvent(event: Event): void {
    this.effects[event.kind]?.(event);
  }

  /** The body of the request behind an event, which one request can cause only once. */
  private asked({ kind }: Event, ...moves: string[]) {
    const isAsked = moves.includes(this.request.move) && !this.eventsOfRequest.has(kind);
    assert.ok(isAsked, `Model: "${kind}" happened, and no request asked for it or it happened twice.`);
    this.eventsOfRequest.add(kind);
    return this.request.body ?? {};
  }

  private named(lineIds: string[] | undefined, otherwise: Line[]): Line[] {
    return lineIds ? this.rental.lines.filter(({ id }) => lineIds.includes(id)) : otherwise;
  }

  /** The booking's lines as the latest proposal would leave them. */
  get proposedLines(): Line[] {
    const { lineIds, terms, body } = this.proposal;
    const { newEnd, end = newEnd, start, pickupTime, returnTime, listingId } = body;
    const dates = JSON.parse(JSON.stringify({ start, end, pickupTime, returnTime }));
    return this.rental.lines.map((line) => {
      if (!lineIds.includes(line.id)) return line;
      const next = moved(line, dates);
      return listingId && listingId !== line.listingId ? substituted(next, listingId, terms) : next;
    });
  }

  get proposedAt(): number {
    return this.proposal.at;
  }

  private propose = (event: Event) => {
    const { lineId, lineIds, newEnd } = this.asked(event, "change", "extend");
    const movable = this.rental.linesIn("waiting", "out");
    const last = movable.toSorted((a, b) => dueAt(b) - dueAt(a))[0];
    const usual = newEnd ? movable.filter(({ end }) => end === last.end) : movable;
    const lines = this.named(lineId ? [lineId] : lineIds, usual);
    this.proposal = { ...this.request, by: event.by, at: event.at, lineIds: lines.map(({ id }) => id) };
  };

  private change = ({ at }: Event) => {
    const { rental, proposal } = this;
    assert.ok(proposal.isAccepted, "Model: a change was made that the other side never accepted.");
    const { firstPickupAt } = rental;
    const lines = this.proposedLines;
    if (rental.supportCancelled) rental.isUnspecified ||= lines.some((line, at) => line.rent < rental.lines[at].rent);
    if (proposal.by === "renter") rental.freeCancellationIsOver = rental.isTooLateToCancel(at);
    rental.lines = lines;
    if (proposal.by === "owner" && rental.firstPickupAt !== firstPickupAt) rental.freeCancellationIsOver = false;
    proposal.isAccepted = false;
    rental.settle();
  };

  private takeBack(lines: Line[], status: Line["status"], backAt: (line: Line) => number): void {
    const { rental } = this;
    for (const line of lines) {
      Object.assign(line, { status, backAt: backAt(line) });
      const shorter = withoutLateTimeAfterReturn(line);
      rental.isUnspecified ||= rental.supportCancelled === "late" && line.late > 0 && "late" in shorter;
      Object.assign(line, shorter);
    }
    rental.settle();
  }

  private markReturned = (event: Event) => {
    const { rental } = this;
    if (event.by === null) {
      const reported = rental.linesIn("reported");
      const first = Math.min(...reported.map(({ backAt }) => backAt));
      assert.ok(event.at >= first + 48 * HOUR, "Custody: a reported return stood before its 48 hours were over.");
      const standing = reported.filter(({ backAt }) => backAt === first);
      return this.takeBack(standing, "returned", () => first);
    }
    const { lineIds, returnedAt } = this.asked(event, "return", "settle");
    const at = returnedAt ? Date.parse(returnedAt) : event.at;
    const out = rental.linesIn("out", "reported");
    const lines = this.named(lineIds, out.length > 0 ? out : rental.linesIn("returned").filter((l) => l.wasHandedOver));
    this.takeBack(lines, "returned", ({ backAt }) => (event.by === "admin" ? at : Math.min(at, backAt ?? at)));
  };

  private cancel = (event: Event) => {
    const { rental } = this;
    if (event.by === null) return rental.cancel(false);
    const { outcome } = this.asked(event, "cancel", "settle");
    const isExcused = this.request.dueElsewhereAt + HOUR <= event.at;
    const isLate =
      event.by === "renter" ? rental.isTooLateToCancel(event.at) && !isExcused : outcome === "lateCancellation";
    const hasBegun = rental.lines.some((line) => line.wasHandedOver) || rental.linesIn("waiting").length === 0;
    return hasBegun ? rental.cancelAfterHandover(isLate) : rental.cancel(isLate);
  };

  private readonly effects: Record<string, (event: Event) => unknown> = {
    approved: () => {
      assert.ok(this.wasApprovalGiven || this.rental.isInstant, "Model: it was approved without its owner's word.");
      this.rental.settle();
    },
    cancelled: this.cancel,
    depositWaived: () => (this.rental.isDepositWaived = true),
    changeProposed: this.propose,
    extensionRequested: this.propose,
    changeAccepted: this.change,
    extensionApproved: this.change,
    lineDropped: (event) => {
      this.named([this.asked(event, "dropLine").lineId], [])[0].status = "dropped";
      this.rental.settle();
    },
    discounted: (event) => {
      this.rental.discount += this.asked(event, "discount").amount;
      this.rental.settle();
    },
    refunded: (event) => event.by === "admin" && this.rental.refund(this.asked(event, "refund", "settle").amount),
    chargeSent: (event) => {
      const { note, amount } = this.asked(event, "addCharge");
      this.charges.set(note, amount);
    },

    handedOver: (event) => {
      const inTime = this.rental.linesIn("waiting").filter((line) => event.at < dueAt(line));
      const lines = this.named(this.asked(event, "handover").lineIds, inTime);
      for (const line of lines) Object.assign(line, { status: "out", wasHandedOver: true });
    },
    returnReported: (event) => {
      const lines = this.named(this.asked(event, "reportReturned").lineIds, []);
      for (const line of lines) Object.assign(line, { status: "reported", backAt: event.at });
    },
    problemReported: (event) => {
      if (event.by !== "owner" || !this.asked(event, "reportProblem").notBack) return;
      for (const line of this.rental.linesIn("reported")) Object.assign(line, { status: "out", backAt: null });
    },
    returned: this.markReturned,
    lost: (event) => {
      const longOverdue = this.rental.linesIn("out").filter((line) => event.at >= dueAt(line) + 72 * HOUR);
      this.takeBack(this.named(this.asked(event, "reportLost").lineIds, longOverdue), "lost", () => event.at);
    },
    // Where support lets a booking stand, an item whose time passed without a handover counts as rented and back.
    problemSettled: (event) => {
      if (this.asked(event, "settle").outcome.endsWith("Cancellation")) return;
      const missed = this.rental.linesIn("waiting").filter((line) => dueAt(line) <= event.at);
      this.takeBack(missed, "returned", dueAt);
    },

    lateTimeAsked: (event) =>
      (this.lateBill = this.rental.withLateTime(event.at, this.asked(event, "billLateTime").subtotal)),
    // It is owed whether or not its charge went through.
    lateTimeBilled: () => {
      for (const [at, { late, paidThrough }] of this.lateBill.entries())
        Object.assign(this.rental.lines[at], { late, paidThrough });
      this.rental.settle();
    },
    claimPaid: ({ by }) => {
      const { rental, award } = this;
      const fromDeposit = by === "deposit" ? award.fromDeposit : 0;
      rental.depositTaken += fromDeposit;
      rental.paid += award.isAccepted ? award.amount : fromDeposit;
      rental.earned += award.amount;
    },
    completed: ({ at, text }) => {
      const { rental } = this;
      const { subtotal, delivery } = rental.bill();
      assert.deepEqual(rental.linesIn("waiting", "out", "reported"), [], "Custody: it ended before all was back.");
      const lapses = rental.costOf(rental.withLateTime(at)) > 0 && !rental.isUnspecified;
      assert.ok(!lapses || /late time/i.test(text), "Custody: late time lapsed without a word.");
      rental.earned += subtotal + delivery;
    },
  };
}
