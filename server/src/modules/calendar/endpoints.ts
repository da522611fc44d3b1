import { blockRoutes, calendarRoutes, priceRoutes, rulesRoutes, unitRoutes } from "@peer-rental/core/calendar";

import { endpoint } from "../../http/endpoint.ts";
import { assertNoneSkipped } from "./collisions.ts";
import { setPrices, undoPrices } from "./date-prices.ts";
import { addBlocks, annotateBlock, freeBlocks, previewBlocks, previewUndo, removeBlock, undoEdit } from "./edits.ts";
import { changeUnit, listUnits, removeUnit } from "./quantity.ts";
import { changeRules, showRules } from "./rules.ts";
import { listFreeUnits, moveRental } from "./unit-moves.ts";
import { readCalendar, readFleet } from "./views.ts";

const onUnit = <Body extends { unitId?: string | null }>(body: Body) => ({
  ...body,
  unitIds: body.unitId ? [body.unitId] : [],
});

export const calendarEndpoints = [
  endpoint(calendarRoutes.listing, async (ctx, { identify, params, query }) =>
    readCalendar(ctx, (await identify())?.id, params.id, query),
  ),
  endpoint(calendarRoutes.fleet, (ctx, { user, query }) => readFleet(ctx, user.id, query)),

  endpoint(rulesRoutes.read, (ctx, { params }) => showRules(ctx, params.id)),
  endpoint(rulesRoutes.change, async (ctx, { user, params: { id }, body }) => {
    await changeRules(ctx, user.id, [id], body);
    return showRules(ctx, id);
  }),
  endpoint(rulesRoutes.changeMany, async (ctx, { user, body: { listingIds, ...changes } }) => {
    await changeRules(ctx, user.id, listingIds, changes);
    return { changed: listingIds };
  }),

  endpoint(priceRoutes.set, (ctx, { user, params, body }) => setPrices(ctx, user.id, [params.id], body)),
  endpoint(priceRoutes.setMany, (ctx, { user, body }) => setPrices(ctx, user.id, body.listingIds, body)),
  endpoint(priceRoutes.undo, (ctx, { user, params }) => undoPrices(ctx, user.id, params.id)),

  endpoint(blockRoutes.add, async (ctx, { user, params, body }) => {
    const edit = await addBlocks(ctx, user.id, [params.id], onUnit(body));
    assertNoneSkipped(edit.skipped);
    return edit;
  }),
  endpoint(blockRoutes.free, (ctx, { user, params, body }) => freeBlocks(ctx, user.id, [params.id], onUnit(body))),
  endpoint(blockRoutes.addMany, (ctx, { user, body }) => addBlocks(ctx, user.id, body.listingIds, body)),
  endpoint(blockRoutes.freeMany, (ctx, { user, body }) => freeBlocks(ctx, user.id, body.listingIds, body)),
  endpoint(blockRoutes.preview, (ctx, { user, body }) => previewBlocks(ctx, user.id, body.listingIds, body)),
  endpoint(blockRoutes.annotate, (ctx, { user, params, body }) => annotateBlock(ctx, user.id, params.id, body.note)),
  endpoint(blockRoutes.remove, (ctx, { user, params }) => removeBlock(ctx, user.id, params.id)),
  endpoint(blockRoutes.previewUndo, (ctx, { user, params }) => previewUndo(ctx, user.id, params.id)),
  endpoint(blockRoutes.undo, (ctx, { user, params }) => undoEdit(ctx, user.id, params.id)),

  endpoint(unitRoutes.list, async (ctx, { user, params }) => ({
    items: await listUnits(ctx, user.id, params.id),
    nextCursor: null,
  })),
  endpoint(unitRoutes.change, (ctx, { user, params, body }) => changeUnit(ctx, user.id, params.id, body)),
  endpoint(unitRoutes.remove, async (ctx, { user, params }) => {
    await removeUnit(ctx, user.id, params.id);
    return {};
  }),
  endpoint(unitRoutes.choices, async (ctx, { user, params }) => ({
    items: await listFreeUnits(ctx, user.id, params.id),
    nextCursor: null,
  })),
  endpoint(unitRoutes.move, (ctx, { user, params, body }) => moveRental(ctx, user.id, params.id, body.unitId)),
];
