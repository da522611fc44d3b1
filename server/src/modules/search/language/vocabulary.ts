import type { Category } from "@peer-rental/core/listings";

// The words of the rental trade. A change here makes the server index every listing again when it next starts.

/**
 * One kind of equipment a line: its usual name, its other names, and after `<` the kind that it is a sort of. Plurals
 * and joined spellings ("logsplitter") need no entry, and nor does a name that ends in one of these ("gas generator").
 */
export const EQUIPMENT = `
trailer
utility trailer, landscape trailer, open trailer < trailer
enclosed trailer, cargo trailer, box trailer, covered trailer < trailer
dump trailer, dumping trailer, tipping trailer < trailer
car hauler, car trailer, auto hauler, auto transport, car carrier < trailer
flatbed trailer, flat bed, equipment trailer, deck over < trailer
camper, travel trailer, camper trailer, camping trailer, teardrop, caravan, rv, toy hauler
tow dolly, car dolly < trailer

saw
chainsaw, chain saw, tree saw, tree cutter, firewood cutter < saw
pole saw, pole chain saw, pole pruner, tree pruner, tree trimmer, limb saw < saw
miter saw, mitre saw, chop saw, miter box < saw
table saw, bench saw, cabinet saw < saw
circular saw, skil saw, skill saw, circ saw, worm drive saw, track saw < saw
reciprocating saw, sawzall, saws all, sawsall, recip saw, hackzall < saw
jigsaw, jig saw, saber saw, sabre saw < saw
band saw < saw
scroll saw < saw
tile saw, wet saw, tile cutter < saw
concrete saw, concrete cutter, cut off saw, masonry saw, demo saw, paver saw, brick saw, power cutter < saw
sawhorse, saw horse
drill, drill driver
hammer drill, hammer driver, percussion drill < drill
rotary hammer, roto hammer, sds drill, sds hammer < hammer drill
drill press
jackhammer, jack hammer, demolition hammer, demo hammer, breaker hammer, concrete breaker, chipping hammer
impact driver
impact wrench, impact gun, air wrench
screw gun, screwdriver, screw driver
nailer, nail gun, nailer gun, pinner
stapler, staple gun, stapler gun
sander
orbital sander, orbit sander, palm sander < sander
floor sander, floor refinisher < sander
grinder
stump grinder, stump cutter, stump remover
polisher, buffer
router
router table
planer
jointer
lathe
oscillating tool, multi tool
rotary tool
heat gun
caulk gun, caulking gun
welder, welding machine
plasma cutter
air compressor, compressor
inflator, tire pump, air pump
generator, genset, genny, gen set
power station, solar generator < generator
pressure washer, power washer, jet washer, pressure cleaner, power sprayer
sprayer
paint sprayer, spray gun, sprayer gun, paint gun, airless sprayer, hvlp < sprayer
concrete mixer, cement mixer, mortar mixer < mixer
mixer
trowel, power float
ladder
stepladder, step ladder, a frame ladder, step stool < ladder
extension ladder < ladder
scaffold, scaffolding, work platform, staging
laser level, rotary laser
vacuum, vac, vacuum cleaner
shop vac, shop vacuum, wet vac, wet vacuum, dry vac, dry vacuum, dust extractor < vacuum
carpet cleaner, carpet shampooer, carpet extractor, carpet steamer, rug cleaner, rug doctor, steam cleaner
wallpaper steamer, wallpaper stripper, wallpaper remover
sandblaster, sand blaster, media blaster, abrasive blaster
dehumidifier
air mover, carpet dryer, floor dryer, blower fan
air conditioner, ac unit, portable ac
heater
water pump, trash pump, sump pump, utility pump, transfer pump, submersible pump
drain snake, drain auger, drum auger, toilet auger, closet auger, plumbing snake, sewer snake, drain cleaner, drain unclogger, rooter
moving blanket, moving pad, furniture pad, furniture blanket
hand truck, hand cart, dolly, dollie, sack truck, appliance mover
pallet jack, pallet truck
jack
floor jack, car jack, trolley jack < jack
hoist, engine crane, engine lift, shop crane, chain fall
winch, come along
drywall lift, panel lift, sheetrock lift, drywall jack, drywall hoist, panel hoist
metal detector

mower, lawn mower, grass cutter
riding mower, riding lawn mower, ride mower, sit mower, lawn tractor, garden tractor, yard tractor < mower
zero turn mower, zero turn, ztr < riding mower
brush cutter, brush hog, bush hog, brush mower
string trimmer, trimmer, weed eater, weed whacker, weed wacker, weed trimmer, line trimmer, strimmer, weed whip
hedge trimmer, hedge clipper, hedge cutter, hedger, bush trimmer, shrub trimmer
edger
leaf blower, blower, leaf vacuum, leaf vac, blower vac, blower vacuum
snow blower, snow thrower, snow remover, power shovel, electric shovel
tiller, garden tiller, rototiller, roto tiller, cultivator, rotavator
aerator, lawn aerator, lawn plugger
lawn roller, sod roller, turf roller
dethatcher, power rake, scarifier, thatcher
sod cutter, turf cutter
spreader, seeder, overseeder
auger, post hole digger, earth auger, hole digger, post digger, post hole borer, earth drill
post driver, post pounder
log splitter, wood splitter, firewood splitter
wood chipper, chipper, chipper shredder, chipper shredder vacuum, leaf shredder, branch shredder, tree shredder, garden shredder
wheelbarrow, wheel barrow, wheel barrel, barrow
cart, wagon

excavator, digger, track hoe, mini ex
backhoe, back hoe < excavator
loader
skid steer, bobcat, skid loader, skid steer loader, track loader, compact loader, dingo < loader
tractor
bulldozer, dozer
trencher, ditch witch, trench digger, ditch digger
compactor, tamper
plate compactor, vibratory plate, wacker plate, whacker plate, plate tamper < compactor
rammer, jumping jack < compactor
forklift, fork lift, telehandler, lift truck
lift
aerial lift, man lift < lift
scissor lift < aerial lift
boom lift, cherry picker, bucket lift < aerial lift
light tower

boat
kayak < boat
canoe < boat
raft, dinghy < boat
paddleboard, paddle board, sup
surfboard, surf board
jet ski, wave runner, sea doo
life jacket, life vest, pfd
bike, bicycle
electric bike, e bike, electric bicycle < bike
mountain bike, mtb < bike
scooter
atv, four wheeler, 4 wheeler, quad bike, utv
snowboard, snow board
ski
snowshoe, snow shoe
tent
sleeping bag
camp stove, camping stove
cooler, ice chest
backpack, rucksack
roof box, cargo box, cargo carrier, roof carrier, car top carrier
bike rack, bike carrier

canopy, pop up tent, canopy tent, ez up, easy up, shade tent
gazebo < canopy
party tent, frame tent, event tent, wedding tent, pole tent, marquee < canopy
carport, car port, car canopy, car tent, portable garage < canopy
awning, door canopy, window canopy
bounce house, bouncy house, bouncy castle, bounce castle, bouncer, moon bounce, moonwalk, jump house
table
chair
speaker, pa system, sound system, pa, loudspeaker
microphone, mic
projector
grill, barbecue, bbq
smoker
fog machine, smoke machine, fogger
photo booth
dance floor

camera
dslr, slr < camera
action camera, gopro, go pro, action cam < camera
video camera, camcorder, cinema camera < camera
lens, lense
drone, quadcopter, uav
tripod, monopod
gimbal, steadicam
lighting kit, light kit, softbox, soft box, studio light, video light, strobe
`;

/** Its sorts can't do each other's work, so a search for one that isn't nearby is not answered with the others. */
export const TOO_WIDE_TO_STAND_IN = ["saw", "boat", "lift"];

/** Parts and supplies. A name that ends in one is not the equipment that it mentions: "generator cover". */
export const PARTS =
  `accessory adapter anchor arbor attachment bag bagger ball bar base basket battery bearing belt bin bit blade bolt
  bottle box bracket brush bulb bumper bushing cab cable canister cap carburetor cartridge case caster catcher chain
  chap charger chuck chute clamp cleaner clip cloth clutch collet connector controller cord coupler coupling cover
  cup cushion deflector detergent disc disk fastener fence fender filter fitting flange footprint fuse gasket glove
  grate grip guard guide gun handle hanger harness head hitch holder holster hook hose hub insert jig key knife knob
  latch leveler lever lid line liner lock lubricant manual mat mount nail nozzle nut oil pad paddle panel part
  pin plug pouch pulley pump rack ramp refill regulator ring rod rope sandpaper screen screw seal seat sharpener
  sheath shield shoe shroud sidewall sleeve soap socket spool stabilizer stake stand staple strap strip switch tank
  tarp template tether tip tire tray trigger tube valve wand weight wheel workstation`.split(/\s+/);

/** Kits of parts, as in "generator maintenance kit". A plain "drill kit" is a drill. */
export const PART_KITS = "conversion maintenance mulch mulching parallel repair service tuneup".split(" ");

/** After a part's name, these make it a feature of the equipment: "chainsaw, battery powered". */
export const FEATURE_WORDS = "powered power operated driven drive included only not sold".split(" ");

/** These say no more than "thing", so the word before one is the noun: a "popcorn maker" is a "popcorn machine". */
export const GENERIC_NOUNS = "machine machines maker tool tools unit system equipment gear device".split(" ");

/** Words for a whole shelf. They are used only when a search names nothing narrower. */
export const SHELVES: { names: string; category?: Category; kinds?: string }[] = [
  { names: "tools, power tools", category: "tools" },
  { names: "adventure gear, adventure, outdoor gear", category: "adventure" },
  { names: "heavy equipment, heavy machinery, machinery, construction equipment", category: "heavy" },
  { names: "event gear, event, events, party, party supplies, party equipment", category: "event" },
  { names: "cameras, camera gear, camera equipment, photography, photo gear", category: "cameras" },
  { names: "camping gear, camping, camping equipment", kinds: "tent, sleeping bag, camp stove, cooler, camper" },
  {
    names: "garden tools, gardening, yard tools, lawn tools, lawn equipment, lawn care, landscaping, yard work",
    kinds:
      "mower, string trimmer, hedge trimmer, edger, leaf blower, tiller, aerator, dethatcher, spreader, wheelbarrow",
  },
];

/** A search for the word on the left is also met by those on the right. */
export const ALSO_MEANS: Record<string, string> = {
  gas: "gasoline petrol",
  gasoline: "gas petrol",
  petrol: "gas gasoline",
  propane: "lp lpg",
  electric: "corded cordless",
  battery: "cordless",
  rechargeable: "cordless battery",
  wireless: "cordless",
  cordless: "battery",
  air: "pneumatic",
  pneumatic: "air",
  small: "mini compact",
  mini: "compact small",
  quiet: "silent",
  towable: "tow pull",
  sheetrock: "drywall",
  cement: "concrete",
  concrete: "cement masonry",
  lithium: "li",
  big: "large",
  large: "big",
  aluminium: "aluminum",
  fibreglass: "fiberglass",
  rigid: "ridgid",
  metal: "steel aluminum",
  steel: "metal",
};
