import type { Category } from "@peer-rental/core/listings";

import type { Subject } from "./pictures/render.ts";

/** A title, what to draw, the day rate and the deposit in dollars, and a description. */
export type Entry = [title: string, subject: Subject, rateDay: number, deposit: number, description: string];

// prettier-ignore
export const CATALOGUE: Record<Category, Entry[]> = {
  trailers: [
    ["5×8 utility trailer", "utilityTrailer", 40, 150, "Mesh ramp gate, 2-inch ball, flat four-pin plug. Carries 1,600 lb."],
    ["6×12 enclosed cargo trailer", "cargoTrailer", 65, 250, "Ramp door, side door and wall track. Fits a one-bedroom move."],
    ["7×14 dump trailer", "dumpTrailer", 145, 400, "Hydraulic lift and a roll tarp. Needs a brake controller."],
    ["18 ft car hauler", "flatbedTrailer", 95, 300, "Slide-out ramps, four axle straps and a hand winch."],
    ["Teardrop camper", "camper", 110, 500, "Sleeps two, with a galley at the back. Most crossovers can tow it."],
    ["4×6 garden trailer", "utilityTrailer", 28, 100, "Light enough to push by hand. Good for mulch and dump runs."],
    ["6×12 landscape trailer", "utilityTrailer", 52, 200, "Wood deck, trimmer rack and a spare tire."],
    ["7×16 enclosed trailer", "cargoTrailer", 89, 350, "Tandem axle, seven feet tall inside, with lights."],
    ["5×10 dump trailer", "dumpTrailer", 105, 300, "Single axle, so a half-ton pickup is enough."],
    ["20 ft equipment trailer", "flatbedTrailer", 125, 400, "Rated for 14,000 lb. Chains and binders included."],
  ],
  tools: [
    ["12-inch sliding miter saw", "miterSaw", 35, 100, "On a folding stand, with a sharp 60-tooth blade."],
    ["One-person earth auger", "auger", 55, 150, "Comes with 6, 8 and 10-inch bits and a can of mixed fuel."],
    ["Gas pressure washer, 3,200 psi", "pressureWasher", 45, 100, "Five nozzles, a surface cleaner and 50 ft of hose."],
    ["18-inch chainsaw", "chainsaw", 42, 120, "Chaps, helmet, bar oil and a spare chain included."],
    ["Cordless hammer drill kit", "drill", 18, 50, "Two batteries, a charger and masonry bits."],
    ["7,500 W portable generator", "generator", 68, 200, "Electric start. Runs about nine hours on a tank."],
    ["10 ft stepladder", "ladder", 15, 0, "Fiberglass, rated for 300 lb."],
    ["Rear-tine tiller", "tiller", 62, 150, "Breaks new ground, clay included. Ramps lent with it."],
    ["10-inch compound miter saw", "miterSaw", 24, 60, "Compact and accurate, for trim and flooring."],
    ["Two-person auger", "auger", 78, 200, "For fence lines in rocky soil. Digs 42 inches deep."],
    ["Electric pressure washer", "pressureWasher", 22, 0, "Quiet, and gentle enough for cars and siding."],
    ["Rotary hammer", "drill", 32, 80, "With chisels for lifting tile and bits up to one inch."],
    ["Battery chainsaw", "chainsaw", 30, 80, "A 14-inch bar and two batteries, for storm clean-up."],
    ["Quiet inverter generator", "generator", 38, 150, "2,200 W. Safe for laptops and quiet enough for a campsite."],
  ],
  adventure: [
    ["Sit-on-top kayak", "kayak", 35, 100, "With a paddle, life jacket, roof pads and straps."],
    ["Inflatable paddleboard", "paddleboard", 30, 80, "Packs into a backpack. Electric pump included."],
    ["Six-person family tent", "tent", 25, 50, "Goes up in ten minutes. Groundsheet and mallet included."],
    ["Full-suspension mountain bike", "bicycle", 58, 400, "Large frame, dropper post, helmet and lock."],
    ["Tandem kayak", "kayak", 52, 150, "Two paddles, two life jackets and a dry bag."],
    ["Touring paddleboard", "paddleboard", 38, 120, "A 12 ft 6 in hard board that tracks straight."],
    ["Backpacking tent for two", "tent", 16, 0, "Weighs just under three pounds."],
    ["Electric commuter bike", "bicycle", 48, 350, "About 40 miles on a charge. Rack and lights fitted."],
    ["Fishing kayak with pedals", "kayak", 64, 250, "Rod holders, an anchor and a cart."],
  ],
  heavy: [
    ["Mini excavator, 1.7 ton", "excavator", 260, 750, "Fits through a 40-inch gate. Two buckets and a thumb."],
    ["Skid steer loader", "skidSteer", 285, 750, "Smooth bucket and pallet forks."],
    ["19 ft scissor lift", "scissorLift", 165, 500, "Electric, with tires that leave no marks indoors."],
    ["Plate compactor", "compactor", 72, 150, "For paver base and gravel. Has a water tank and a pad."],
    ["Mini excavator, 3.5 ton", "excavator", 340, 1000, "Closed cab with air conditioning. Digs ten feet deep."],
    ["Compact loader", "skidSteer", 215, 600, "Narrow enough for most back yards."],
    ["26 ft scissor lift", "scissorLift", 205, 600, "With a deck extension and two harnesses."],
    ["Reversible plate compactor", "compactor", 110, 250, "For driveways and deep fill."],
  ],
  event: [
    ["10×20 pop-up canopy", "canopy", 55, 100, "Side walls and six weights included."],
    ["PA system with two microphones", "speakers", 75, 200, "Two powered speakers, stands and a mixer. Covers 150 guests."],
    ["Four tables and 24 chairs", "tableAndChairs", 60, 80, "Six-foot folding tables with white cloths."],
    ["Castle bounce house", "bounceHouse", 135, 150, "13×13 ft, cleaned after every party. Blower and stakes included."],
    ["10×10 market canopy", "canopy", 26, 0, "One person can put it up."],
    ["Battery party speakers", "speakers", 44, 120, "A Bluetooth pair that plays for ten hours."],
    ["Cocktail tables, set of six", "tableAndChairs", 48, 60, "With black stretch covers."],
    ["Toddler bounce house", "bounceHouse", 80, 100, "Small enough for a garage on a rainy day."],
    ["20×20 frame tent", "canopy", 190, 300, "Seats forty. Takes two people an hour to raise."],
  ],
  cameras: [
    ["Full-frame mirrorless camera", "camera", 70, 500, "With a 24–70 mm zoom, three batteries and two cards."],
    ["70–200 mm f/2.8 lens", "lens", 45, 400, "Stabilized, for weddings and sport. E mount."],
    ["4K camera drone", "drone", 62, 350, "Under 250 g, with three batteries and filters."],
    ["Two-light softbox kit", "studioLights", 32, 100, "Daylight LEDs, stands and sandbags."],
    ["Beginner DSLR kit", "camera", 27, 150, "Two lenses, a bag and a one-page guide."],
    ["150–600 mm wildlife lens", "lens", 40, 350, "With a monopod. EF mount."],
    ["Cinema camera rig", "camera", 130, 900, "Cage, monitor, follow focus and a 1 TB drive."],
    ["Interview lighting kit", "studioLights", 54, 200, "Three bi-color panels that run on batteries."],
    ["Survey drone", "drone", 115, 700, "Mechanical shutter and a bright controller. License needed."],
    ["Compact travel camera", "camera", 22, 120, "Fits in a pocket and has a 30× zoom."],
  ],
};
