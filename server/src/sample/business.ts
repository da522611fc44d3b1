import { blockRoutes, rulesRoutes } from "@peer-rental/core/calendar";
import { listingRoutes } from "@peer-rental/core/listings";
import { marketingRoutes } from "@peer-rental/core/marketing";
import { outsideRentalRoutes } from "@peer-rental/core/outside-rentals";
import { serviceRoutes } from "@peer-rental/core/service";
import { storefrontRoutes } from "@peer-rental/core/storefronts";
import { trackingRoutes } from "@peer-rental/core/tracking";

import { DRIVING_TRACKER_PREFIX } from "../modules/tracking/index.ts";
import type { Cast } from "./cast.ts";
import type { FindItem } from "./shelves.ts";
import type { Stage } from "./stage.ts";

/** The sample owner's calendar, prices, service, trackers and storefront. */
export function scriptBusiness(stage: Stage, { owner, renter, renter2, renter3 }: Cast, item: FindItem): void {
  const [trailer, camper, dumper, kayak] = [
    item("5×8 utility trailer"),
    item("Teardrop camper"),
    item("5×10 dump trailer"),
    item("Sit-on-top kayak"),
  ];

  stage.on(-12, "10:00", async () => {
    const record = await owner.call(serviceRoutes.schedule, {
      params: camper,
      body: { title: "Reseal the roof", ...stage.span(-12, -11) },
    });
    await owner.call(serviceRoutes.finish, { params: record });
  });
  stage.lately(async () => {
    await owner.call(serviceRoutes.schedule, {
      params: trailer,
      body: { title: "Repack the bearings", ...stage.span(5, 5), notes: "Check the left tail light too." },
    });
    await owner.call(blockRoutes.addMany, {
      body: { listingIds: [trailer.id, camper.id, kayak.id], ...stage.span(28, 32), note: "Away" },
    });
    await owner.call(listingRoutes.update, { params: dumper, body: { quantity: 3 } });
    await owner.call(outsideRentalRoutes.record, {
      params: dumper,
      body: { name: "Sample phone customer", ...stage.span(0, 2), phone: "555-0100", paid: 18_000 },
    });
    await owner.call(rulesRoutes.change, { params: camper, body: { minDays: 2, turnaroundHours: 24 } });
  });

  stage.lately(async () => {
    await owner.call(listingRoutes.update, {
      params: camper,
      body: { rateMonth: 120_000, weekdayRates: { 0: 13_500, 6: 13_500 } },
    });
    for (const listing of ["Fishing kayak with pedals", "6×12 landscape trailer", "Rotary hammer"].map(item)) {
      await listing.keeper.call(rulesRoutes.change, {
        params: listing,
        body: { instantBook: true, rentalTerms: "Bring it back clean. (Sample terms)" },
      });
    }
  });

  for (const [day, visitor] of [
    [-4, renter],
    [-2, renter2],
    [-1, renter3],
    [-1, renter],
  ] as const) {
    stage.on(day, "10:00", () =>
      Promise.all(
        [trailer, camper, dumper, kayak]
          .slice(0, day + 5)
          .map((listing) => visitor.call(listingRoutes.get, { params: listing })),
      ),
    );
  }

  async function track(listing: typeof trailer, trackerId: string, degreesAway: number) {
    await owner.call(listingRoutes.update, { params: listing, body: { trackerId } });
    const at = stage.marketplace.ctx.clock.now().toISOString();
    await owner.call(trackingRoutes.sandboxPing, {
      body: { trackerId, lat: listing.pickupLat + degreesAway, lng: listing.pickupLng, at },
    });
  }
  stage.on(-1, "19:00", () => track(dumper, "SAMPLE-PARKED", 0));
  stage.lately(async () => {
    await track(trailer, `${DRIVING_TRACKER_PREFIX}1`, 0.05);
    await track(camper, `${DRIVING_TRACKER_PREFIX}2`, -0.05);
    await owner.call(trackingRoutes.configure, { params: trailer, body: { geofenceMiles: 2, shared: false } });

    const bio = "Trailers, tools and weekend gear from a south Austin driveway. This is a sample storefront.";
    await owner.call(storefrontRoutes.save, {
      body: { slug: "sample-owner", bio, banner: await owner.upload("utilityTrailer", 0, 0) },
    });
    await owner.call(marketingRoutes.promote, { params: trailer, body: { featured: true, badged: true } });
    await owner.call(marketingRoutes.promote, { params: camper, body: { featured: true } });
  });
}
