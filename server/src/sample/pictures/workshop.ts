import {
  type Drawing,
  GLASS,
  INK,
  IRON,
  STEEL,
  WHITE,
  WOOD,
  box,
  disc,
  repeat,
  rod,
  shade,
  shape,
  wheel,
} from "./shapes.ts";

const vents = (x: number, y: number) => repeat(4, x, 11, (at) => rod(`M${at} ${y}v22`, 4, INK));
const lensFace = (x: number, y: number, radius: number) =>
  disc(x, y, radius, IRON) +
  disc(x, y, radius * 0.82, INK) +
  disc(x, y, radius * 0.55, "#27497A") +
  disc(x - radius * 0.2, y - radius * 0.2, radius * 0.14, GLASS);
const tripod = (x: number, top: number) =>
  rod(`M${x} ${top}V196M${x} 190L${x - 38} 234M${x} 190L${x + 38} 234M${x} 190V234`, 6, IRON);

export const WORKSHOP_DRAWINGS = {
  miterSaw: (paint) => [
    box(104, 214, 196, 22, IRON, 6),
    box(56, 200, 290, 14, WOOD),
    rod("M282 212V140L220 118", 18, INK),
    disc(186, 138, 56, STEEL),
    shape("M122 138a64 64 0 0 1 128 0Z", paint),
    disc(186, 138, 14, INK),
    rod("M214 84L196 56H146L140 78", 12, INK),
    box(226, 98, 54, 40, paint, 12),
  ],
  auger: (paint) => [
    rod("M200 112V222", 9, IRON),
    repeat(4, 136, 22, (y) => shape(`M166 ${y + 14}Q200 ${y - 12} 234 ${y}Q200 ${y + 24} 166 ${y + 14}Z`, STEEL)),
    shape("M192 220h16l-8 18Z", IRON),
    rod("M160 104H112V78M240 104H288V78", 9, INK),
    box(156, 56, 88, 58, paint, 14),
    box(172, 42, 56, 18, WHITE, 7),
    vents(183, 76),
  ],
  chainsaw: (paint) => [
    box(34, 176, 196, 40, INK, 20),
    box(40, 182, 190, 28, STEEL, 14),
    rod("M296 168Q366 170 366 226H296", 13, INK),
    box(196, 150, 124, 86, paint, 18),
    rod("M224 232V132Q224 116 244 116H262", 11, INK),
    disc(274, 196, 24, WHITE),
    disc(274, 196, 9, INK),
  ],
  drill: (paint) => [
    rod("M44 106H116", 7, STEEL),
    box(104, 88, 46, 36, INK, 8),
    shape("M214 126H262L278 206H228Z", INK),
    box(144, 72, 152, 66, paint, 22),
    box(200, 138, 20, 22, paint, 6),
    vents(240, 94),
    box(196, 198, 108, 20, paint, 7),
    box(192, 214, 116, 22, INK, 5),
  ],
  pressureWasher: (paint) => [
    rod("M236 206L262 66H292", 8, IRON),
    box(140, 134, 112, 76, paint, 14),
    box(156, 112, 78, 26, INK, 9),
    vents(176, 160),
    rod("M146 206V234", 8, IRON),
    rod("M140 184Q70 230 72 176T104 140", 5, INK),
    rod("M104 140L86 96", 11, paint),
    rod("M86 96L68 52", 5, STEEL),
    wheel(244, 28),
  ],
  generator: (paint) => [
    box(112, 136, 176, 70, IRON, 8),
    box(106, 108, 188, 34, paint, 10),
    box(184, 97, 32, 12, INK),
    box(122, 152, 84, 44, WHITE, 5),
    repeat(3, 140, 24, (x) => disc(x, 174, 8, INK)),
    disc(248, 174, 25, paint),
    disc(248, 174, 10, INK),
    rod("M96 232V120Q96 100 116 100H284Q304 100 304 120V212H96", 8, INK),
    wheel(284, 22),
  ],
  ladder: (paint) => [
    rod("M204 54L268 234M186 150H238", 8, IRON),
    rod("M176 54L124 234M214 54L186 234", 10, paint),
    [0, 1, 2, 3, 4].map((step) => rod(`M${168 - step * 9} ${84 + step * 31}H${209 - step * 5}`, 7, STEEL)).join(""),
    box(166, 44, 60, 14, INK, 5),
  ],
  tiller: (paint) => [
    rod("M214 176L308 84H340M262 128L300 116", 8, IRON),
    box(104, 128, 92, 58, paint, 12),
    box(118, 110, 62, 20, INK, 7),
    vents(132, 144),
    rod("M230 210l40 0M250 190v42M236 196l28 28M264 196l-28 28", 6, STEEL),
    shape("M190 200Q196 166 250 166T298 200Z", paint),
    wheel(164, 30),
  ],
  canopy: (paint) => [
    rod("M74 124V234M326 124V234", 6, STEEL),
    rod("M128 124V218M272 124V218", 4, STEEL),
    shape("M62 118L200 52L338 118Z", paint),
    shade("M200 52L338 118H240Z"),
    repeat(6, 62, 46, (x) => shape(`M${x} 117h46v12q-23 22-46 0Z`, WHITE)),
    box(150, 188, 100, 8, WHITE),
    rod("M162 196V228M238 196V228", 4, IRON),
  ],
  speakers: (paint) =>
    [128, 272].map(
      (x) =>
        tripod(x, 150) +
        box(x - 38, 48, 76, 116, INK, 9) +
        disc(x, 124, 28, paint) +
        disc(x, 124, 20, IRON) +
        disc(x, 124, 8, INK) +
        box(x - 22, 62, 44, 20, IRON, 6),
    ),
  tableAndChairs: (paint) => [
    rod("M62 112L74 180H114L120 234M74 180L62 234M338 112L326 180H286L280 234M326 180L338 234", 8, paint),
    rod("M146 160L166 234M254 160L234 234", 6, IRON),
    shape("M122 146H278L284 188H116Z", WHITE),
    box(184, 146, 32, 42, paint, 0),
    box(193, 120, 14, 26, GLASS),
    disc(200, 110, 12, paint),
  ],
  bounceHouse: (paint) => [
    box(104, 112, 192, 100, GLASS),
    repeat(8, 122, 22, (x) => rod(`M${x} 112V210`, 2, WHITE)),
    box(96, 100, 208, 24, "#F6C445", 12),
    [80, 280]
      .map((x) => box(x, 88, 40, 128, paint, 14) + shape(`M${x - 5} 94L${x + 20} 44L${x + 45} 94Z`, "#E2574C"))
      .join(""),
    rod("M168 206V176a32 32 0 0 1 64 0V206", 14, "#E2574C"),
    box(68, 202, 264, 34, paint, 17),
    shade("M70 222H330Q326 236 312 236H88Q74 236 70 222Z"),
  ],
  camera: (paint) => [
    shape("M160 112L176 76H232L248 112Z", INK),
    box(108, 94, 34, 16, IRON),
    box(88, 106, 228, 130, INK, 18),
    box(88, 126, 46, 104, IRON, 14),
    disc(208, 170, 62, paint),
    lensFace(208, 170, 57),
    disc(290, 128, 7, paint),
  ],
  lens: (paint) => [
    box(70, 156, 30, 52, STEEL),
    box(94, 142, 190, 80, WHITE, 8),
    box(126, 139, 60, 86, INK, 5),
    repeat(6, 134, 9, (x) => rod(`M${x} 144v76`, 2, IRON)),
    box(222, 139, 30, 86, INK, 5),
    box(268, 141, 7, 82, paint, 0),
    shape("M282 140L340 126V236L282 224Z", INK),
    box(112, 224, 70, 12, STEEL),
  ],
  drone: (paint) => [
    rod("M92 128L164 146M308 128L236 146M170 160L156 204H140M230 160L244 204H260", 8, IRON),
    [92, 308].map((x) => box(x - 10, 108, 20, 28, INK, 5) + rod(`M${x - 50} 105H${x + 50}`, 5, STEEL)).join(""),
    box(150, 122, 100, 44, paint, 20),
    box(180, 164, 40, 32, INK, 7),
    lensFace(200, 180, 12),
  ],
  studioLights: (paint) => [
    tripod(120, 110),
    tripod(280, 110),
    shape("M92 92L156 48L176 140L98 122Z", INK),
    rod("M158 50L177 138", 9, WHITE),
    shape("M308 92L244 48L224 140L302 122Z", INK),
    rod("M242 50L223 138", 9, WHITE),
    disc(94, 108, 15, paint),
    disc(306, 108, 15, paint),
  ],
  idCard: (paint) => [
    box(60, 64, 280, 172, WHITE, 14),
    box(78, 80, 244, 16, paint),
    box(78, 110, 84, 108, GLASS, 6),
    disc(120, 148, 20, IRON),
    shape("M88 218a32 40 0 0 1 64 0Z", IRON),
    repeat(4, 122, 28, (y) => rod(`M184 ${y}H${260 + (y % 50)}`, 9, STEEL)),
  ],
} satisfies Record<string, Drawing>;
