import sharp from "sharp";

import { takingTurns } from "../../kernel/turns.ts";
import { OUTDOOR_DRAWINGS } from "./outdoors.ts";
import { GROUND, box, disc, repeat, shape } from "./shapes.ts";
import { WORKSHOP_DRAWINGS } from "./workshop.ts";

const DRAWINGS = { ...OUTDOOR_DRAWINGS, ...WORKSHOP_DRAWINGS };
export type Subject = keyof typeof DRAWINGS;

const PAINTS = ["#E8862B", "#2F6FD0", "#D2453B", "#2E9466", "#EDB72B", "#1F97A8", "#7A5BC7"];

const ground = (colour: string) => box(0, GROUND - 26, 400, 90, colour, 0);
const SCENES = [
  [
    box(0, 0, 400, 300, "#D5EAF8", 0),
    disc(338, 52, 24, "#FFF3C4"),
    shape("M0 214V170Q90 126 190 176T400 156V214Z", "#B9DBB6"),
    ground("#D9D6CE"),
  ],
  [box(0, 0, 400, 300, "#E4E0D8", 0), repeat(6, 14, 34, (y) => box(24, y, 352, 30, "#EFECE6")), ground("#C5C7CC")],
  [box(0, 0, 400, 300, "#FBE6CF", 0), repeat(17, 2, 24, (x) => box(x, 124, 21, 100, "#EBCFAA", 8)), ground("#B7D39C")],
];

/** Drawing them all at once would leave the process holding far more memory. */
const inTurn = takingTurns();

/** A JPEG of the subject. The paint and the scene each go round their list. */
export function renderPicture(subject: Subject, paint: number, scene: number): Promise<Buffer> {
  const parts = [
    ...(SCENES[scene % SCENES.length] ?? []),
    `<ellipse cx="200" cy="${GROUND}" rx="160" ry="9" opacity=".13"/>`,
    ...DRAWINGS[subject](PAINTS[paint % PAINTS.length] ?? ""),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 400 300">${parts.join("")}</svg>`;
  return inTurn(() => sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer());
}
