import { randomUUID } from "node:crypto";

import type { BusEvent } from "./bus.ts";

/** A NOTIFY payload must be shorter than 8000 bytes, and this leaves room for the header. */
const PIECE_LENGTH = 7800;

/**
 * Cuts a batch of events into NOTIFY payloads, and puts other processes' batches back together. PostgreSQL delivers one
 * transaction's payloads in order, but drops duplicates, so each header has a counter that makes it unique.
 */
export function createPayloadCodec() {
  const self = randomUUID();
  const unfinished = new Map<string, string>();

  function pack(events: BusEvent[]): string[] {
    const text = Buffer.from(JSON.stringify(events)).toString("base64");
    const count = Math.ceil(text.length / PIECE_LENGTH);
    return Array.from(
      { length: count },
      (_, piece) => `${self} ${count - piece - 1} ${text.slice(piece * PIECE_LENGTH, (piece + 1) * PIECE_LENGTH)}`,
    );
  }

  /** Gives a batch's events when its last payload arrives, and none before that. */
  function unpack(payload: string): BusEvent[] {
    const [sender = "", piecesLeft, piece = ""] = payload.split(" ");
    if (sender === self) return [];
    const text = (unfinished.get(sender) ?? "") + piece;
    if (piecesLeft !== "0") {
      unfinished.set(sender, text);
      return [];
    }
    unfinished.delete(sender);
    return JSON.parse(Buffer.from(text, "base64").toString()) as BusEvent[];
  }

  return { pack, unpack };
}
