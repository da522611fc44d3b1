import { bookingRoutes, changeRoutes, chargeRoutes } from "@peer-rental/core/bookings";
import { checkoutRoutes } from "@peer-rental/core/checkout";
import { claimRoutes } from "@peer-rental/core/claims";
import { projectRoutes } from "@peer-rental/core/projects";
import { reviewRoutes } from "@peer-rental/core/reviews";

import type { Cast, Member } from "./cast.ts";
import type { FindItem, Item } from "./shelves.ts";
import type { Stage } from "./stage.ts";

const PRAISE = [
  "Ready on time and just as described.",
  "Clean, and it did the job.",
  "Clear instructions and an easy pickup.",
  "A little worn, but good value.",
];

/** One rental's scenes. Each method adds one, and `params` names the booking once it has been made. */
class Rental {
  readonly params = { id: "" };

  constructor(
    private readonly stage: Stage,
    private readonly renter: Member,
    private readonly item: Item,
    private readonly firstDay: number,
    private readonly lastDay: number,
  ) {}

  requested(day = this.firstDay - 3) {
    this.stage.on(day, day === 0 ? "23:59" : "10:00", async () => {
      const { renter } = this;
      const { id } = await renter.call(projectRoutes.create, { body: { name: this.item.title } });
      const { total } = await renter.call(projectRoutes.addItem, {
        params: { id },
        body: { listingId: this.item.id, ...this.stage.span(this.firstDay, this.lastDay) },
      });
      const { bookings } = await renter.call(checkoutRoutes.checkOut, {
        body: { projectId: id, paymentMethodId: renter.cardId, expectedTotal: total },
      });
      this.params.id = bookings[0]?.id ?? "";
      await renter.call(projectRoutes.remove, { params: { id } });
    });
    return this;
  }

  answered(answer: "approve" | "decline", day = this.firstDay - 3) {
    this.requested(day).stage.on(day, "11:30", () =>
      this.item.keeper.call(bookingRoutes[answer], { params: this.params }),
    );
    return this;
  }

  handedOver() {
    return this.answered("approve").inspected("handover", this.firstDay, "09:15");
  }

  returned() {
    return this.handedOver().inspected("return", this.lastDay, "17:00");
  }

  reviewed(stars: number) {
    const { params, item } = this;
    this.returned().stage.on(this.lastDay + 3, "12:00", async () => {
      await this.renter.call(reviewRoutes.write, {
        params,
        body: { stars, text: `${PRAISE[stars < 5 ? 3 : item.paint % 3]} (Sample review)` },
      });
      await item.keeper.call(reviewRoutes.write, {
        params,
        body: { stars: 5, text: "Back on time and clean. (Sample review)" },
      });
    });
  }

  private inspected(move: "handover" | "return", day: number, time: string) {
    const { keeper, subject, paint } = this.item;
    this.stage.on(day, time, async () => {
      // Only recent rentals get condition photos, as drawing them is the slow part.
      const photos = day > -10 ? [await keeper.upload(subject, paint, day + 10)] : [];
      await keeper.call(bookingRoutes[move], { params: this.params, body: { photos } });
    });
    return this;
  }
}

/** Bookings in every state, most of them between the sample renter and the sample owner. */
export function scriptRentals(stage: Stage, { renter, renter2, renter3, owner }: Cast, item: FindItem): void {
  const rental = (who: Member, title: string, firstDay: number, lastDay: number) =>
    new Rental(stage, who, item(title), firstDay, lastDay);

  rental(renter2, "Teardrop camper", -95, -91).reviewed(5);
  rental(renter3, "5×10 dump trailer", -66, -65).reviewed(5);
  rental(renter, "5×8 utility trailer", -38, -36).reviewed(5);
  rental(renter2, "Gas pressure washer, 3,200 psi", -30, -30).reviewed(4);
  rental(renter3, "12-inch sliding miter saw", -26, -24).reviewed(5);
  rental(renter, "Inflatable paddleboard", -22, -21).reviewed(5);
  rental(renter2, "10×20 pop-up canopy", -22, -21).reviewed(4);
  rental(renter3, "Plate compactor", -18, -17).reviewed(5);
  rental(renter2, "Beginner DSLR kit", -18, -15).reviewed(5);
  rental(renter3, "4×6 garden trailer", -14, -13).reviewed(5);
  rental(renter, "Sit-on-top kayak", -4, -3).returned();

  rental(renter, "Castle bounce house", 3, 3).requested(-6);
  rental(renter, "4K camera drone", 4, 5).answered("decline", -6);
  const cancelled = rental(renter, "Tandem kayak", 9, 10).answered("approve", -6);
  stage.on(-5, "10:00", () => renter.call(bookingRoutes.cancel, { params: cancelled.params }));

  const unfuelled = rental(renter, "Gas pressure washer, 3,200 psi", -2, -1).returned();
  stage.lately(() =>
    owner.call(chargeRoutes.add, {
      params: unfuelled.params,
      body: { amount: 1200, note: "The tank came back empty. (Sample charge)" },
    }),
  );
  const damaged = rental(renter2, "5×10 dump trailer", -4, -1).returned();
  stage.lately(async () => {
    const { subject, paint } = item("5×10 dump trailer");
    const body = {
      description: "The tailgate came back bent and won't latch. (Sample claim)",
      photos: [await owner.upload(subject, paint, 1)],
      amount: 48_000,
    };
    await owner.call(claimRoutes.file, { params: damaged.params, body });
    await renter2.call(claimRoutes.answer, {
      params: await renter2.call(claimRoutes.ofBooking, { params: damaged.params }),
      body: { answer: "It was already stiff at pickup. (Sample answer)" },
    });
  });

  rental(renter, "5×8 utility trailer", -1, 2).handedOver();
  const longer = rental(renter3, "Teardrop camper", -2, 3).handedOver();
  stage.lately(() => renter3.call(bookingRoutes.extend, { params: longer.params, body: { newEnd: stage.date(5) } }));
  rental(renter2, "10 ft stepladder", -4, -1).handedOver();

  rental(renter, "12-inch sliding miter saw", 6, 8).answered("approve", -1);
  rental(renter2, "5×8 utility trailer", 8, 11).answered("approve", -2);
  rental(renter2, "Tandem kayak", 0, 2).answered("approve", -2);
  const moved = rental(renter3, "Sit-on-top kayak", 4, 5).answered("approve", -2);
  stage.lately(() => renter3.call(changeRoutes.propose, { params: moved.params, body: stage.span(5, 7) }));
  rental(renter, "Mini excavator, 1.7 ton", 13, 14).requested(0);
  rental(renter3, "5×8 utility trailer", 14, 16).requested(0);
  rental(renter, "Electric pressure washer", 10, 10).requested(0);
}
