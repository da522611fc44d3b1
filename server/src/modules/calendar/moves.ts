import { invalid } from "@peer-rental/core/api";
import {
  type Availability,
  type MovePlan,
  type Rental,
  earlier,
  later,
  planMove,
  whyNotFreeToMove,
} from "@peer-rental/core/calendar";
import type { TimedSpan } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { idsOf, lookupBy } from "../../kernel/rows.ts";
import type { ListingRow } from "../listings/index.ts";
import { deleteBlocks, readBlocksById, saveBlocks } from "./blocks.ts";
import { type RentalLine, rentalBlock } from "./lines.ts";
import { announceCalendars } from "./own-listings.ts";
import { ownBlocksOnly, place, readForPlacing } from "./placement.ts";
import { onUnits, toAvailability, withBlocks, withoutBlocks } from "./schedules.ts";
import type { BlockRow } from "./tables.ts";

/** A booked line, and where it would go. */
interface Move<To> {
  line: RentalLine;
  to: To & { listingId: string };
}

/** A move that both sides agreed to. Its new time may need a block of its own, which has the id `reservationId`. */
export type AgreedMove = Move<Rental> & { reservationId: string };

type Judge<M> = (availability: Availability, move: M, isOtherItem: boolean) => MovePlan;

/** Judges each move and finds its unit. A line stays on its own unit if it can, and must once it is out. */
async function placeMoves<M extends Move<TimedSpan | Rental>>(
  ctx: Context,
  listings: ListingRow[],
  moves: M[],
  judge: Judge<M>,
) {
  const lines = moves.map(({ line }) => line);
  const scheduleOf = await readForPlacing(ctx, listings, [...lines, ...moves.map(({ to }) => to)]);
  const blocksOf = lookupBy("id", await readBlocksById(ctx, idsOf(lines)));
  const planned: BlockRow[] = [];

  return moves.map((move) => {
    const { line, to } = move;
    const { listingId } = to;
    const [present] = blocksOf(line.id);
    const isOtherItem = listingId !== line.listingId;
    const before = planned.filter((block) => block.listingId === listingId);
    const others = withoutBlocks(withBlocks(scheduleOf(listingId), before), [line.id]);

    let unitId = isOtherItem ? undefined : present?.unitId;
    let plan = judge(toAvailability(unitId ? onUnits(others, ({ id }) => id === unitId) : others), move, isOtherItem);
    if (!unitId || (plan.refusal && present?.stage === "reserved" && others.units.length > 1)) {
      if (unitId) plan = judge(toAvailability(others), move, isOtherItem);
      const [elsewhere] = plan.refusal ? [] : place(ownBlocksOnly(others), [{ ...plan.moved, id: line.id }]);
      plan = { ...plan, refusal: plan.refusal ?? elsewhere?.refusal ?? null };
      unitId = elsewhere?.unit?.id;
    }
    const block =
      !plan.refusal && unitId ? rentalBlock({ ...line, ...plan.moved, listingId }, unitId, present) : undefined;
    if (block) planned.push({ ...block, id: `${line.id}/moved` });
    return { ...plan, move, present, block };
  });
}

/** What each line would become under the listing's rules, and why it can't, if it can't. It takes no time. */
export const planMoves = <M extends Move<TimedSpan>>(
  ctx: Context,
  listings: ListingRow[],
  moves: M[],
  byOwner: boolean,
) =>
  placeMoves(ctx, listings, moves, (availability, { line, to }, isOtherItem) =>
    planMove(availability, line, to, { byOwner, isOtherItem }),
  );

/** For moves that were once in order: only other claims on their time stop them. */
const checkAgreedMoves = (ctx: Context, listings: ListingRow[], moves: AgreedMove[]) =>
  placeMoves<Move<Rental> & AgreedMove>(ctx, listings, moves, (availability, { line, to }, isOtherItem) => ({
    moved: to,
    refusal: whyNotFreeToMove(availability, line, to, { isOtherItem }),
  }));

/** One block over both times, which touch on one unit. */
const spanning = (old: BlockRow, next: BlockRow): BlockRow => ({
  ...old,
  starts: earlier(old.starts, next.starts),
  ends: later(old.ends, next.ends),
  reach: old.reach && later(old.ends, next.ends),
  pickup: earlier(old.pickup ?? old.starts, next.pickup ?? next.starts),
  due: later(old.due ?? old.ends, next.due ?? next.ends),
});

/**
 * Takes the new time and keeps the old, or throws a 422 at the field `path`. Both stay taken until `endMoves`, so that
 * the renter has their dates whichever way the payment goes.
 */
export async function reserveMoves(
  ctx: Context,
  listings: ListingRow[],
  moves: AgreedMove[],
  path: string,
): Promise<void> {
  const blocks = (await checkAgreedMoves(ctx, listings, moves)).flatMap(({ refusal, move, present, block }) => {
    if (refusal) throw invalid(path, refusal.message, "dates_unavailable");
    if (!present || !block) return [];
    const touches = present.unitId === block.unitId && present.starts <= block.ends && block.starts <= present.ends;
    return touches ? spanning(present, block) : { ...block, id: move.reservationId, renterId: present.renterId };
  });
  await saveBlocks(ctx, blocks);
  announceCalendars(ctx, listings);
}

/** Leaves each line with its new time if `isMade`, and otherwise with its old one. Nothing can refuse it. */
export async function endMoves(
  ctx: Context,
  listings: ListingRow[],
  moves: AgreedMove[],
  isMade: boolean,
): Promise<void> {
  const reservationIds = moves.map((move) => move.reservationId);
  const blocksOf = lookupBy("id", await readBlocksById(ctx, [...moves.map(({ line }) => line.id), ...reservationIds]));
  await deleteBlocks(ctx, "id", reservationIds);
  const blocks = moves.flatMap(({ line, to, reservationId }) => {
    const [[present], [reserved]] = [blocksOf(line.id), blocksOf(reservationId)];
    if (!present?.unitId || present.stage === "returned") return [];
    const unitId = (isMade && reserved?.unitId) || present.unitId;
    return { ...rentalBlock(isMade ? { ...line, ...to } : line, unitId, present), renterId: present.renterId };
  });
  await saveBlocks(ctx, blocks);
  announceCalendars(ctx, listings);
}
