import { z } from "zod";

import { defineRoute, idParams, idSchema, instantSchema, typedText } from "../api/index.ts";
import { type Span, checkSpan, dateOf, localDateSchema, spanFields, toInterval } from "../time/index.ts";
import { WEEK_MINUTES, minutesBetween } from "./intervals.ts";
import { listingIdsSchema } from "./rules.ts";
import { unitLabelSchema, unitTroubleSchema } from "./units.ts";

const MAX_BLOCK_NOTE_LENGTH = 200;
const MAX_UNITS_AT_ONCE = 2000;
/** The owner's own blocks that are still to come. A weekly one counts once. */
export const MAX_BLOCKS_PER_LISTING = 5000;

const blockReasonSchema = z.enum(["owner", "booking", "service", "imported", "lost"]);
export type BlockReason = z.infer<typeof blockReasonSchema>;

const rentalStageSchema = z.enum(["reserved", "out", "overdue", "returned"]);
export type RentalStage = z.infer<typeof rentalStageSchema>;

/** Taken time, as its owner sees it. The occurrences of a weekly block share an id, so key them by id and start. */
export const blockSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  /** Null if it takes every unit. */
  unitId: idSchema.nullable(),
  start: z.string(),
  end: z.string(),
  reason: blockReasonSchema,
  /** The owner's note, the service's title, or the name of the calendar that it was imported from. */
  note: z.string(),
  weekly: z.boolean(),
  serviceId: idSchema.optional(),
  booking: z
    .object({
      id: idSchema,
      renterName: z.string(),
      stage: rentalStageSchema,
      pickup: z.string(),
      due: z.string(),
      /** Set for a rental made elsewhere, which `id` then names. */
      outside: z.literal(true).optional(),
      trouble: unitTroubleSchema.optional(),
    })
    .optional(),
  /** An imported event and a booking that want the same time are both marked. */
  clash: z.boolean(),
});
export type Block = z.infer<typeof blockSchema>;

/** One line of a booking that waits for the owner's answer. */
export const openRequestSchema = z.object({
  bookingId: idSchema,
  lineId: idSchema,
  listingId: idSchema,
  start: z.string(),
  end: z.string(),
  renterName: z.string(),
  expiresAt: instantSchema,
});
export type OpenRequest = z.infer<typeof openRequestSchema>;

const blockFields = {
  ...spanFields,
  note: typedText("The note", MAX_BLOCK_NOTE_LENGTH).default(""),
  weekly: z.boolean().default(false),
  /** The last day on which a weekly block may start. Left out, it never ends. */
  repeatUntil: localDateSchema.nullish(),
  /** Moves rentals that are in the way to other free units, where the block would otherwise be refused. */
  moveRentals: z.boolean().optional(),
};
export type BlockPlan = z.output<z.ZodObject<typeof blockFields>>;

function checkBlockPlan(plan: BlockPlan, context: z.RefinementCtx): void {
  checkSpan(plan, context);
  if (!plan.weekly) return;
  if (!fitsInWeek(plan)) {
    context.addIssue({ code: "custom", path: ["weekly"], message: "A weekly block must be shorter than a week." });
  }
  if (plan.repeatUntil && plan.repeatUntil < dateOf(plan.start)) {
    context.addIssue({ code: "custom", path: ["repeatUntil"], message: "The repeats can't end before they start." });
  }
}

export function fitsInWeek(span: Span): boolean {
  const { from, until } = toInterval(span);
  return minutesBetween(from, until) < WEEK_MINUTES;
}

/** With no unit named, an edit takes them all. */
const listingTarget = { unitId: idSchema.nullish() };
const fleetTarget = {
  listingIds: listingIdsSchema,
  /** A listing that has any of these units is edited on them only. */
  unitIds: z.array(idSchema).max(MAX_UNITS_AT_ONCE, `Choose at most ${MAX_UNITS_AT_ONCE} units at once.`).optional(),
};

export const blockPlanSchema = z.object({ ...blockFields, ...listingTarget }).superRefine(checkBlockPlan);
const fleetBlockPlanSchema = z.object({ ...blockFields, ...fleetTarget }).superRefine(checkBlockPlan);

const rentalMoveSchema = z.object({
  /** The booking's line, or the rental made elsewhere. */
  id: idSchema,
  renterName: z.string(),
  start: z.string(),
  end: z.string(),
  to: unitLabelSchema,
});
export type RentalMove = z.infer<typeof rentalMoveSchema>;

const skippedSchema = z.object({ listingId: idSchema, title: z.string(), reason: z.string() });
export type SkippedListing = z.infer<typeof skippedSchema>;

const calendarEditSchema = z.object({
  /** For undo. Null if nothing changed. */
  editId: idSchema.nullable(),
  changed: z.array(idSchema),
  skipped: z.array(skippedSchema),
  /** Requests that the edit declined. Undo does not bring them back. */
  declined: z.array(openRequestSchema),
  /** Rentals that went to other units to make room. Undo leaves them there. */
  moved: z.array(rentalMoveSchema).optional(),
});
export type CalendarEdit = z.infer<typeof calendarEditSchema>;

const editPreviewSchema = calendarEditSchema.pick({ skipped: true, declined: true, moved: true });
export type EditPreview = z.infer<typeof editPreviewSchema>;

export const blockRoutes = {
  add: defineRoute({
    method: "POST",
    path: "/listings/:id/blocks",
    topic: "calendar",
    summary: "Block days or hours, once or weekly. Refused over a booking; declines the requests that it covers",
    params: idParams,
    body: blockPlanSchema,
    response: calendarEditSchema,
  }),
  free: defineRoute({
    method: "POST",
    path: "/listings/:id/blocks/free",
    topic: "calendar",
    summary: "Free days or hours of the owner's own blocks. Bookings, service and imported events stay",
    params: idParams,
    body: z.object({ ...spanFields, ...listingTarget }).superRefine(checkSpan),
    response: calendarEditSchema,
  }),
  addMany: defineRoute({
    method: "POST",
    path: "/calendar/blocks",
    topic: "calendar",
    summary: "Block the same time on several listings, skipping those that are booked then",
    body: fleetBlockPlanSchema,
    response: calendarEditSchema,
  }),
  freeMany: defineRoute({
    method: "POST",
    path: "/calendar/blocks/free",
    topic: "calendar",
    summary: "Free the same time on several listings",
    body: z.object({ ...spanFields, ...fleetTarget }).superRefine(checkSpan),
    response: calendarEditSchema,
  }),
  preview: defineRoute({
    method: "POST",
    path: "/calendar/blocks/preview",
    topic: "calendar",
    summary: "Say which listings a block would skip and which requests it would decline, changing nothing",
    body: fleetBlockPlanSchema,
    response: editPreviewSchema,
  }),
  annotate: defineRoute({
    method: "PATCH",
    path: "/calendar/blocks/:id",
    topic: "calendar",
    summary: "Change the note on one of the owner's own blocks",
    params: idParams,
    body: z.object({ note: typedText("The note", MAX_BLOCK_NOTE_LENGTH) }),
    response: calendarEditSchema,
  }),
  remove: defineRoute({
    method: "DELETE",
    path: "/calendar/blocks/:id",
    topic: "calendar",
    summary: "Remove one of the owner's own blocks, with all its repeats",
    params: idParams,
    response: calendarEditSchema,
  }),
  previewUndo: defineRoute({
    method: "GET",
    path: "/calendar/edits/:id/undo",
    topic: "calendar",
    summary: "Say which requests undoing the owner's last edit would decline, changing nothing",
    params: idParams,
    response: editPreviewSchema,
  }),
  undo: defineRoute({
    method: "POST",
    path: "/calendar/edits/:id/undo",
    topic: "calendar",
    summary: "Undo the owner's last edit",
    params: idParams,
    response: calendarEditSchema,
  }),
};
