import { createHash } from "node:crypto";

export type Weights<Choice extends string = string> = Partial<Record<Choice, number>>;

/** The same seed gives the same draws, on any machine. */
export class Random {
  private draws = 0;

  constructor(private readonly seed: string) {}

  fraction(): number {
    return createHash("md5").update(`${this.seed}/${this.draws++}`).digest().readUInt32BE() / 2 ** 32;
  }

  chance = (probability: number) => this.fraction() < probability;
  between = (least: number, most: number) => least + Math.floor(this.fraction() * (most - least + 1));
  oneOf = <T>(items: readonly T[]): T => items[this.between(0, items.length - 1)];

  weighing<T>(items: readonly T[], weightOf: (item: T) => number): T {
    let left = this.fraction() * items.reduce((sum, item) => sum + weightOf(item), 0);
    return items.find((item) => (left -= weightOf(item)) < 0);
  }

  among = <Choice extends string>(weights: Weights<Choice>) =>
    this.weighing(Object.keys(weights) as Choice[], (choice) => weights[choice]);

  shuffled<T>(items: readonly T[]): T[] {
    return items
      .map((item) => ({ item, place: this.fraction() }))
      .sort((a, b) => a.place - b.place)
      .map(({ item }) => item);
  }
}
