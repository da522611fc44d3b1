export interface Starter {
  slug: string;
  name: string;
  icon: string;
  /** Kinds of equipment, in the words that search knows them by. */
  needs: string[];
}

const starter = (slug: string, name: string, icon: string, needs: string): Starter => ({
  slug,
  name,
  icon,
  needs: needs.split(", "),
});

export const STARTERS = [
  starter("deck", "Build a deck", "hammer", "Miter saw, Auger, Impact driver, Concrete mixer, Utility trailer"),
  starter("move", "Move house", "truck-outline", "Enclosed trailer, Hand truck, Stepladder, Carpet cleaner"),
  starter("garden", "Start a garden", "sprout-outline", "Tiller, Sod cutter, Wheelbarrow, Utility trailer"),
  starter("party", "Throw a party", "party-popper", "Canopy, Table, Chair, Speaker, Bounce house, Generator"),
  starter("camping", "Go camping", "tent", "Tent, Sleeping bag, Camp stove, Cooler, Kayak"),
  starter("fence", "Put up a fence", "fence", "Auger, Concrete mixer, Circular saw, Nailer, Air compressor"),
  starter("patio", "Lay a patio", "wall", "Plate compactor, Concrete saw, Skid steer, Wheelbarrow, Dump trailer"),
  starter(
    "trees",
    "Clear trees and brush",
    "tree-outline",
    "Chainsaw, Wood chipper, Log splitter, Stump grinder, Dump trailer",
  ),
  starter("lawn", "Revive the lawn", "grass", "Aerator, Dethatcher, Spreader, Mower, Edger"),
  starter(
    "paint",
    "Paint the house",
    "format-paint",
    "Pressure washer, Paint sprayer, Extension ladder, Sander, Scaffold",
  ),
  starter("floor", "Tile a floor", "view-grid-outline", "Tile saw, Jackhammer, Laser level, Shop vac"),
  starter("film", "Film an event", "video-outline", "Camera, Lens, Tripod, Lighting kit, Microphone, Drone"),
];
