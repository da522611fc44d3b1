/** Draws one piece of equipment in SVG, on a 400 × 300 canvas, standing on `GROUND`. */
export type Drawing = (paint: string) => string[];

export const GROUND = 236;
export const INK = "#262B36";
export const IRON = "#596273";
export const STEEL = "#AEB6C4";
export const WHITE = "#F7F8FB";
export const GLASS = "#BFE3F5";
export const WOOD = "#C8955A";

export const box = (x: number, y: number, width: number, height: number, fill: string, radius = 3) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const rod = (path: string, width: number, colour: string) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const shade = (path: string) => `<path d="${path}" fill="#000" opacity=".16"/>`;

export const wheel = (x: number, radius: number) =>
  disc(x, GROUND - radius, radius, INK) +
  disc(x, GROUND - radius, radius * 0.55, STEEL) +
  disc(x, GROUND - radius, radius * 0.18, IRON);

/** `count` copies, `step` apart. */
export const repeat = (count: number, from: number, step: number, draw: (at: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(from + index * step)).join("");
