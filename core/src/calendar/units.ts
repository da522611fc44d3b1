import { z } from "zod";

import { defineRoute, doneSchema, idParams, idSchema, requiredText } from "../api/index.ts";

/** Such as "#3", or a number plate. */
export const unitNameSchema = requiredText("The name", 30);

export const unitLabelSchema = z.object({ id: idSchema, name: z.string() });
export type UnitLabel = z.infer<typeof unitLabelSchema>;

const unitSchema = unitLabelSchema.extend({
  /** A lost unit can't be booked until it is marked as found. */
  lost: z.boolean(),
});
export type Unit = z.infer<typeof unitSchema>;

/** Why a rental that is yet to be handed over may not get its unit. */
export const unitTroubleSchema = z.enum(["overdue", "service", "lost", "clash"]);
export type UnitTrouble = z.infer<typeof unitTroubleSchema>;

export const unitRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/listings/:id/units",
    topic: "calendar",
    summary: "List the units of one of your listings",
    params: idParams,
    response: z.object({ items: z.array(unitSchema), nextCursor: z.null() }),
  }),
  change: defineRoute({
    method: "PATCH",
    path: "/units/:id",
    topic: "calendar",
    summary: "Rename a unit, or mark it as lost or found",
    params: idParams,
    body: z.object({ name: unitNameSchema, lost: z.boolean() }).partial(),
    response: unitSchema,
  }),
  remove: defineRoute({
    method: "DELETE",
    path: "/units/:id",
    topic: "calendar",
    summary: "Lower a listing's quantity by this unit. Its rentals move to the others; refused if they don't fit",
    params: idParams,
    response: doneSchema,
  }),
  choices: defineRoute({
    method: "GET",
    path: "/calendar/rentals/:id/free-units",
    topic: "calendar",
    summary: "List the other units that are free for a booking's line or a rental made elsewhere, the best fit first",
    params: idParams,
    response: z.object({ items: z.array(unitLabelSchema), nextCursor: z.null() }),
  }),
  move: defineRoute({
    method: "POST",
    path: "/calendar/rentals/:id/move",
    topic: "calendar",
    summary: "Move a booking's line, or a rental made elsewhere, to another free unit. Possible until handover",
    params: idParams,
    body: z.object({ unitId: idSchema }),
    response: unitLabelSchema,
  }),
};
