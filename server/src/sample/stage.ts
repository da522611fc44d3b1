import { type Route, type RouteInput, type RouteOutput, fillPath } from "@peer-rental/core/api";
import { type LocalDate, addDays, dateOf } from "@peer-rental/core/time";

import type { Marketplace } from "../compose.ts";
import { toInstant, wallTimeAt } from "../kernel/zones.ts";
import type { TravelTo } from "../modules/sandbox/index.ts";

const ZONE = "America/Chicago";

/** Where the sample story is played: through the real API, with the clock moved to each scene in turn. */
export class Stage {
  private readonly now: Date;
  private readonly scenes: { at: Date; play: () => Promise<unknown> }[] = [];

  constructor(
    readonly marketplace: Marketplace,
    private readonly travelTo: TravelTo,
  ) {
    this.now = marketplace.ctx.clock.now();
  }

  /** The date so many days from today. */
  date(day: number): LocalDate {
    return addDays(dateOf(wallTimeAt(this.now, ZONE)), day);
  }

  span(firstDay: number, lastDay: number) {
    return { start: this.date(firstDay), end: this.date(lastDay) };
  }

  /** Adds a scene, no later than now. Scenes at the same time keep their order. */
  on(day: number, time: string, play: () => Promise<unknown>): void {
    const at = toInstant(`${this.date(day)}T${time}`, ZONE);
    this.scenes.push({ at: at < this.now ? at : this.now, play });
  }

  lately(play: () => Promise<unknown>): void {
    this.on(0, "23:59", play);
  }

  async rewindTo(day: number): Promise<void> {
    await this.travelTo(toInstant(`${this.date(day)}T08:00`, ZONE));
  }

  async play(): Promise<void> {
    for (const { at, play } of this.scenes.toSorted((a, b) => +a.at - +b.at)) {
      if (at > this.marketplace.ctx.clock.now()) await this.travelTo(at);
      await play();
    }
  }

  async call<R extends Route>(token: string, route: R, input: RouteInput<R>): Promise<RouteOutput<R>> {
    const { params, body } = input as { params?: Record<string, unknown>; body?: object };
    const response = await this.marketplace.http.inject({
      method: route.method,
      url: fillPath(route.path, params),
      headers: { authorization: `Bearer ${token}` },
      payload: body,
    });
    if (response.statusCode !== 200)
      throw new Error(`Sample data: ${route.method} ${route.path} gave ${response.body}`);
    return response.json();
  }
}
