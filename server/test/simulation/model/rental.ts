import { HOUR } from "./clock.ts";
import { type Line, pickupAt, priceOf, unbilledLateTime } from "./line.ts";
import { sum, taxOn, totalOf } from "./prices.ts";

/** One booking as the rules say that it should stand. `history.ts` moves it on. */
export class Rental {
  discount = 0;
  /** The total at which the bill was last settled. Null until the booking is approved. */
  private billed: number | null = null;
  /** What the renter has paid or owes for the booking and its claims, after refunds. */
  paid = 0;
  /** What the owner has earned from the booking and its claims. */
  earned = 0;
  /** Extra charges, which pass from the renter to the owner untouched. */
  extras = 0;
  depositTaken = 0;
  isDepositWaived = false;
  freeCancellationIsOver = false;
  supportCancelled?: "late" | "in full";
  /** Something has happened whose price the rules leave open, so amounts are no longer compared. */
  isUnspecified = false;

  constructor(
    public lines: Line[],
    private readonly taxRate: number,
    readonly isInstant: boolean,
  ) {}

  linesIn = (...statuses: Line["status"][]) => this.lines.filter(({ status }) => statuses.includes(status));

  bill(lines = this.lines) {
    const kept = lines.filter(({ status }) => status !== "dropped");
    const subtotal = Math.max(0, sum(kept.map(priceOf)) - this.discount);
    const delivery = sum(kept.map((line) => line.deliveryFee));
    const deposit = sum(kept.map((line) => line.terms.deposit));
    return { subtotal, delivery, deposit, total: totalOf(subtotal, delivery, this.taxRate) };
  }

  get depositLeft(): number {
    return this.isDepositWaived ? 0 : Math.max(0, this.bill().deposit - this.depositTaken);
  }

  get firstPickupAt(): number {
    return Math.min(...this.lines.filter(({ status }) => status !== "dropped").map(pickupAt));
  }

  /** What the renter would be charged for these lines in place of the booked ones. Nothing is refunded twice. */
  costOf = (lines: Line[]) => Math.max(this.bill(lines).total - this.bill().total, -this.paid);

  /** The lines with their late time billed, for `most` before fees if that is less. */
  withLateTime(now: number, most = Infinity): Line[] {
    return this.lines.map((line) => {
      const { through, amount } = unbilledLateTime(line, now);
      const part = Math.min(amount, most);
      most -= part;
      return amount === 0 ? line : { ...line, late: line.late + part, paidThrough: through };
    });
  }

  refund(amount: number): void {
    this.paid = Math.max(0, this.paid - amount);
  }

  /** Prices the whole bill again, and moves the difference. */
  settle(): void {
    const { total } = this.bill();
    this.refund((this.billed ?? 0) - total);
    this.billed = total;
  }

  isTooLateToCancel = (now: number) => this.freeCancellationIsOver || this.firstPickupAt - now <= 48 * HOUR;

  /** A late cancellation gives back half the subtotal, with the odd cent, and the tax on that. */
  cancellation(isLate: boolean) {
    const { subtotal, delivery, total } = this.bill();
    if (!isLate) return { refund: Math.min(total, this.paid), subtotal: 0, delivery: 0 };
    const kept = Math.floor(subtotal / 2);
    const tax = taxOn(subtotal + delivery, this.taxRate) - taxOn(kept + delivery, this.taxRate);
    return { refund: Math.min(subtotal - kept + tax, this.paid), subtotal: kept, delivery };
  }

  cancel(isLate: boolean): void {
    if (this.billed === null) return;
    const { refund, subtotal, delivery } = this.cancellation(isLate);
    this.refund(refund);
    this.earned += subtotal + delivery;
  }

  /** The money is refunded and the bill is cut to what the owner keeps, but whatever is out stays out. */
  cancelAfterHandover(isLate: boolean): void {
    const { refund, subtotal, delivery } = this.cancellation(isLate);
    this.refund(refund);
    for (const line of this.linesIn("waiting")) line.status = "dropped";
    const kept = this.lines.filter(({ status }) => status !== "dropped");
    const cut = (amount: number) => (isLate ? Math.floor(amount / 2) : 0);
    for (const line of kept) {
      const deliveryFee = line === kept[0] ? delivery : 0;
      Object.assign(line, { deliveryFee, rent: Math.min(line.rent, cut(line.rent)), late: cut(line.late) });
    }
    this.discount = sum(kept.map(priceOf)) - subtotal;
    this.billed = this.bill().total;
    this.supportCancelled = isLate ? "late" : "in full";
  }
}
