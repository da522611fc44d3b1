import type { Category } from "@peer-rental/core/listings";

/** What to check before each handover. */
export const SAFETY_CHECKS: Record<Category, string[]> = {
  trailers: [
    "The ball size matches, the coupler is pinned and the chains are crossed",
    "Lights and brakes work on the renter's vehicle",
    "Tire pressure, lug nuts and the spare",
    "The renter knows the load limit and their tow rating",
  ],
  tools: [
    "Guards, cords and switches are sound",
    "Blades and bits are sharp and tight",
    "Eye and ear protection go with it",
    "Engines run outdoors only, and digging waits for an 811 call",
  ],
  adventure: [
    "A life jacket or helmet that fits each person",
    "Hulls, frames, brakes and valves are sound",
    "The load is strapped down for the drive",
    "The renter has checked the weather and the water",
  ],
  heavy: [
    "The renter has shown you that they can work it",
    "Hoses, fluids, the seat belt and interlocks",
    "They have called 811 and looked for overhead lines",
    "It is chained at four points for transport",
  ],
  event: [
    "Stakes or weights for every leg, and a wind limit agreed",
    "Outdoor cords on a GFCI outlet",
    "An adult watches an inflatable at all times",
    "Exits and walkways stay clear",
  ],
  cameras: [
    "Serial numbers and condition are photographed",
    "Batteries are not swollen or cracked",
    "Cards are wiped",
    "Stands are sandbagged, and a drone pilot knows the FAA's rules",
  ],
};
