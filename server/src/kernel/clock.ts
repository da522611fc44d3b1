import { type LocalDate, dateOf } from "@peer-rental/core/time";

export interface Clock {
  now(): Date;
}

/** The demo's clock: it follows the real one until it is set, and then stays where it was put. */
export class HoldableClock implements Clock {
  heldAt: Date | null = null;

  constructor(private readonly real: Clock) {}

  now(): Date {
    return this.heldAt ?? this.real.now();
  }
}

export const after = (instant: Date, milliseconds: number): Date => new Date(instant.getTime() + milliseconds);

export const utcToday = (clock: Clock): LocalDate => dateOf(clock.now().toISOString());
