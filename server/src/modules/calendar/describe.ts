import { toSpan } from "@peer-rental/core/calendar";
import { type Span, describeSpan } from "@peer-rental/core/time";

import type { NamedBlock } from "./blocks.ts";
import type { BlockRow } from "./tables.ts";

export const spanOf = ({ starts, ends }: Pick<BlockRow, "starts" | "ends">): Span =>
  toSpan({ from: starts, until: ends });

/** `Sam's booking (Jun 3–5)`. */
export const describeBooking = (block: NamedBlock): string =>
  `${block.renterName}'s booking (${describeSpan(spanOf(block))})`;
