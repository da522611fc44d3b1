import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { type Font, create } from "fontkit";

const FONT_FILES = {
  regular: "dejavu-fonts-ttf/ttf/DejaVuSans.ttf",
  bold: "dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf",
  // Plain, but it has what DejaVu lacks: Chinese, Japanese, Korean, Thai and the Indian scripts.
  fallback: "@fontsource/unifont/files/unifont-latin-400-normal.woff",
};
type Face = keyof typeof FONT_FILES;

const opened: Partial<Record<Face, Font>> = {};
const fontOf = (face: Face): Font =>
  (opened[face] ??= create(readFileSync(createRequire(import.meta.url).resolve(FONT_FILES[face]))) as Font);

const RIGHT_TO_LEFT = String.raw`[\p{Script=Arabic}\p{Script=Hebrew}]`;
/** A whole right-to-left phrase, or else one character with its marks. */
const PIECES = new RegExp(String.raw`(${RIGHT_TO_LEFT}(?:[ \p{M}]*${RIGHT_TO_LEFT})*\p{M}*)|.\p{M}*`, "gsu");

/** Cuts text into runs that each have one font and one direction, since PDFKit has neither fallback nor mixed direction. */
function runsOf(text: string, face: Face) {
  const runs: { text: string; face: Face; isRightToLeft: boolean }[] = [];
  for (const [piece, phrase] of text.matchAll(PIECES)) {
    const isCovered = fontOf(face).hasGlyphForCodePoint(piece.codePointAt(0) ?? 0);
    const run = { text: piece, face: isCovered ? face : ("fallback" as const), isRightToLeft: phrase !== undefined };
    const last = runs.at(-1);
    if (last?.face === run.face && last.isRightToLeft === run.isRightToLeft) last.text += piece;
    else runs.push(run);
  }
  return runs;
}

export interface TextStyle {
  size?: number;
  color?: string;
  isBold?: boolean;
}

export interface TextBox {
  x: number;
  /** The first line's baseline. */
  y: number;
  width: number;
  align?: "right";
}

function writeParagraph(pdf: PDFKit.PDFDocument, paragraph: string, box: Omit<TextBox, "y">, style: TextStyle): void {
  const { size = 10, color = "black", isBold } = style;
  const runs = runsOf(paragraph, isBold ? "bold" : "regular");
  pdf.x = box.x;
  for (const [index, { text, face, isRightToLeft }] of runs.entries()) {
    // PDFKit takes an open font, which saves parsing it for every receipt, though its types don't say so.
    pdf.registerFont(face, fontOf(face) as unknown as Buffer);
    pdf.font(face).fontSize(size).fillColor(color);
    pdf.text(text, {
      width: box.width,
      align: box.align,
      baseline: "alphabetic",
      lineGap: size * 1.4 - pdf.currentLineHeight(true),
      continued: index < runs.length - 1,
      // With features given, a phrase is shaped whole and not word by word, which keeps its words in order.
      features: isRightToLeft ? [] : (false as never),
    });
  }
}

/** Writes wrapped text in any script, and leaves `pdf.y` at the baseline below it. */
export function typeset(pdf: PDFKit.PDFDocument, text: string, box: TextBox, style: TextStyle): void {
  pdf.y = box.y;
  for (const paragraph of text.split("\n")) writeParagraph(pdf, paragraph, box, style);
}
