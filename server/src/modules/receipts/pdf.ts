import { buffer } from "node:stream/consumers";
import { setImmediate as nextTurn } from "node:timers/promises";

import PDFDocument from "pdfkit";

import { type TextStyle, typeset } from "./typesetting.ts";

export interface FigureLine {
  label: string;
  note?: string;
  value: string;
}

/** A receipt as text, ready to be laid out. */
export interface PrintedReceipt {
  marketplace: string;
  title: string;
  /** Stands out at the top, where there is one. */
  warning: string | null;
  facts: { label: string; value: string }[];
  items: FigureLine[];
  total: FigureLine;
  movements: FigureLine[];
  footer: string;
  issuedAt: Date;
}

const MARGIN = 56;
const WIDTH = 612 - 2 * MARGIN;
const LABEL_WIDTH = 90;
const AMOUNT_WIDTH = 110;
/** A row starts on a new page unless this much of the page is left. */
const ROOM_FOR_A_ROW = 130;

const BLUE = "#005AC2";
const MUTED = { color: "#575E71", size: 9 };

/** Lays a receipt out on US Letter pages. */
export async function renderReceipt(receipt: PrintedReceipt): Promise<Buffer> {
  const info = { Title: receipt.title, Author: receipt.marketplace, CreationDate: receipt.issuedAt };
  const pdf = new PDFDocument({ size: "LETTER", margin: MARGIN, info, lang: "en-US" });

  function startRow(gap: number): number {
    if (pdf.y > pdf.page.height - ROOM_FOR_A_ROW) pdf.addPage();
    return pdf.y + gap;
  }
  const paragraph = (text: string, gap: number, style: TextStyle) =>
    typeset(pdf, text, { x: MARGIN, y: startRow(gap), width: WIDTH }, style);
  function rule() {
    const y = startRow(-4);
    pdf.moveTo(MARGIN, y).lineTo(MARGIN + WIDTH, y);
    pdf.lineWidth(0.5).stroke("#C4C6D0").y = y + 12;
  }
  function figure({ label, note, value }: FigureLine, style: TextStyle = {}) {
    const left = { x: MARGIN, y: startRow(5), width: WIDTH - AMOUNT_WIDTH };
    typeset(pdf, label, left, style);
    const below = pdf.y;
    typeset(pdf, value, { ...left, x: MARGIN + left.width, width: AMOUNT_WIDTH, align: "right" }, style);
    pdf.y = below;
    if (note) typeset(pdf, note, { ...left, y: below - 1 }, MUTED);
  }
  async function section(heading: string, lines: FigureLine[]) {
    paragraph(heading, 20, { size: 11, isBold: true, color: BLUE });
    rule();
    for (const line of lines) {
      figure(line);
      // A long receipt must not hold other requests up.
      await nextTurn();
    }
  }

  paragraph(receipt.marketplace, 16, { size: 18, isBold: true, color: BLUE });
  paragraph(receipt.title, 0, { size: 13 });
  if (receipt.warning) paragraph(receipt.warning, 2, { isBold: true, color: "#B91A24" });
  pdf.y += 10;
  for (const { label, value } of receipt.facts) {
    const y = startRow(3);
    typeset(pdf, label, { x: MARGIN, y, width: LABEL_WIDTH }, MUTED);
    typeset(pdf, value, { x: MARGIN + LABEL_WIDTH, y, width: WIDTH - LABEL_WIDTH }, {});
  }
  await section("Items", receipt.items);
  rule();
  figure(receipt.total, { size: 12, isBold: true });
  if (receipt.movements.length > 0) await section("Money timeline", receipt.movements);
  paragraph(receipt.footer, 24, MUTED);

  pdf.end();
  return buffer(pdf);
}
