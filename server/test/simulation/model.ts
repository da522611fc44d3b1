import type { Person } from "./world.ts";

// What each rental and sale should come to, worked out from the rules alone. Nothing here comes from the product's code,
// and no amount comes from its answers: they only say which moves took effect.

interface Terms {
  rateHour: number | null;
  rateDay: number;
  rateWeek: number | null;
  deposit: number;
}

export interface Item {
  id: string;
  owner: Person;
  terms: Terms;
  deliveryFee: number;
  salePrice: number | null;
}

export interface Line extends Terms {
  listingId: string;
  start: string;
  end: string;
  deliveryFee: number;
  quotedPrice?: number;
}

export interface Ruling {
  outcome?: string;
  refund?: number;
  award?: number;
}

export interface Deal {
  id: string;
  renter: Person;
  owner: Person;
  lines: Line[];
  /** Everything that support was asked to do, by its unique reason. The audit record says which were done. */
  rulings: Map<string, Ruling>;
  habit: "prompt" | "late" | "absent";
  /** One of its items has been seen overdue with another renter, which excuses a late cancellation. */
  wasLateElsewhere?: boolean;
  awaitsAnswer: boolean;
  isOver?: boolean;
}

export interface Sale {
  id: string;
  buyer: Person;
  item: Item;
  isOver?: boolean;
}

const HOUR = 3_600_000;
const wallTime = (text: string) => Date.parse(text.includes("T") ? `${text}Z` : text);
export const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** Tries every number of weeks and days. */
function cheapest({ rateHour, rateDay, rateWeek, start }: Line, end: string): number {
  const hours = Math.ceil((wallTime(end) - wallTime(start)) / HOUR) + (end.includes("T") ? 0 : 24);
  let best = Infinity;
  for (let weeks = 0; weeks <= (rateWeek === null ? 0 : Math.ceil(hours / 168)); weeks++) {
    for (let days = 0; days <= Math.ceil(hours / 24); days++) {
      const rest = Math.max(0, hours - weeks * 168 - days * 24);
      if (rest === 0 || rateHour !== null) best = Math.min(best, weeks * rateWeek + days * rateDay + rest * rateHour);
    }
  }
  return best;
}

export function billFor(lines: (Line & { paidThrough?: string })[]) {
  const subtotal = sum(
    lines.map((line) => {
      const asBooked = cheapest(line, line.end);
      return (line.quotedPrice ?? asBooked) + cheapest(line, line.paidThrough ?? line.end) - asBooked;
    }),
  );
  const delivery = sum(lines.map((line) => line.deliveryFee));
  const fees = Math.round(subtotal / 10) + Math.round((subtotal * 2) / 25);
  return { subtotal, delivery, total: subtotal + fees + delivery, deposit: sum(lines.map((line) => line.deposit)) };
}

export interface Outcome {
  /** The least and the most that the payer should be out of pocket. They differ only where noted below. */
  paid: [number, number];
  received: number;
}

interface History {
  booking: any;
  rulings: Ruling[];
  /** The approved extensions and late-time bills. */
  extended: { lineId: string; newEnd: string }[];
}

function wasCancelledLate(deal: Deal, { booking, rulings }: History): boolean {
  const { by, at } = booking.timeline.find(({ kind }) => kind === "cancelled");
  if (by === "admin") return rulings.some(({ outcome }) => outcome === "lateCancellation");
  const pickups = booking.lines.filter(({ status }) => status !== "dropped").map((line) => Date.parse(line.pickupAt));
  return by === "renter" && Math.min(...pickups) - Date.parse(at) <= 48 * HOUR;
}

/** The outcomes that the rules allow for a booking that is over. */
export function outcomesOf(deal: Deal, history: History): Outcome[] {
  const { booking, rulings, extended } = history;
  if (!booking.timeline.some(({ kind }) => kind === "approved")) return [{ paid: [0, 0], received: 0 }];

  const kept = deal.lines.flatMap((line) => {
    const { id, status } = booking.lines.find(({ listingId }) => listingId === line.listingId);
    const ends = extended.filter(({ lineId }) => lineId === id).map(({ newEnd }) => newEnd);
    return status === "dropped" ? [] : [{ ...line, paidThrough: [line.end, ...ends].sort().at(-1) }];
  });
  const { subtotal, delivery, total, deposit } = billFor(kept);
  const goodwill = sum(rulings.map(({ refund = 0 }) => refund));
  const award = sum(rulings.map(({ award = 0 }) => award));
  // A line can be dropped before or after the deposit is captured.
  const [usual, most] = [deposit, billFor(deal.lines).deposit].map((held) =>
    booking.depositTaken > 0 ? Math.min(award, held) : 0,
  );
  // Between two claims, a card may refuse to hold what is left of the deposit.
  const least = rulings.filter(({ award }) => award).length > 1 ? 0 : usual;
  // Goodwill may have left less to refund for a dropped line, and a later charge does not make that up.
  const mayBeShort = kept.length < deal.lines.length && (extended.length > 0 || most > 0);

  const outcome = (price: number, share: number): Outcome => ({
    paid: [Math.max(0, price + least - goodwill), Math.max(0, price + most - (mayBeShort ? 0 : goodwill))],
    received: share + award,
  });
  if (booking.status === "completed") return [outcome(total, subtotal + delivery)];
  if (!wasCancelledLate(deal, history)) return [outcome(0, 0)];
  const ownersHalf = Math.floor(subtotal / 2);
  const late = outcome(total - (subtotal - ownersHalf), ownersHalf + delivery);
  return deal.wasLateElsewhere ? [late, outcome(0, 0)] : [late];
}
