import { z } from "zod";

import {
  defineRoute,
  doneSchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  requiredLine,
  typedText,
} from "../api/index.ts";
import { checkSpan, spanFields } from "../time/index.ts";

const serviceRecordSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  listingTitle: z.string(),
  /** Null if the work takes every unit. */
  unitId: idSchema.nullable(),
  /** Null too for a listing of one item. */
  unitName: z.string().nullable(),
  title: z.string(),
  start: z.string(),
  end: z.string(),
  notes: z.string(),
  /** `due` while its dates run, and `overdue` once they have passed without it being marked done. */
  status: z.enum(["scheduled", "due", "overdue", "done"]),
  doneAt: instantSchema.nullable(),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;

const titleSchema = requiredLine("The title", 80);
const notesSchema = typedText("The notes", 2000);

const unitFields = {
  /** With no unit named, the work takes them all. */
  unitId: idSchema.nullish(),
  /** Moves rentals that are in the way to other free units, where the work would otherwise be refused. */
  moveRentals: z.boolean().optional(),
};

export const servicePlanSchema = z
  .object({ title: titleSchema, ...spanFields, notes: notesSchema.default(""), ...unitFields })
  .superRefine(checkSpan);
export type ServicePlan = z.output<typeof servicePlanSchema>;

export const serviceRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/service-records",
    topic: "service",
    summary: "List the owner's service records: those still to do, soonest first, or the history, latest first",
    query: pageQuery.extend({ view: z.enum(["due", "history"]).default("due"), listingId: idSchema.optional() }),
    response: pageOf(serviceRecordSchema),
  }),
  read: defineRoute({
    method: "GET",
    path: "/service-records/:id",
    topic: "service",
    summary: "Read a service record",
    params: idParams,
    response: serviceRecordSchema,
  }),
  schedule: defineRoute({
    method: "POST",
    path: "/listings/:id/service-records",
    topic: "service",
    summary: "Schedule service, which blocks its dates. Refused over a booking; declines the requests that it covers",
    params: idParams,
    body: servicePlanSchema,
    response: serviceRecordSchema,
  }),
  change: defineRoute({
    method: "PATCH",
    path: "/service-records/:id",
    topic: "service",
    summary: "Change a service record. New dates move its block",
    params: idParams,
    body: z
      .object({ title: titleSchema, ...spanFields, notes: notesSchema, ...unitFields })
      .partial()
      .superRefine(checkSpan),
    response: serviceRecordSchema,
  }),
  finish: defineRoute({
    method: "POST",
    path: "/service-records/:id/done",
    topic: "service",
    summary: "Mark service as done, which frees what is left of its dates",
    params: idParams,
    response: serviceRecordSchema,
  }),
  remove: defineRoute({
    method: "DELETE",
    path: "/service-records/:id",
    topic: "service",
    summary: "Delete a service record and free its dates",
    params: idParams,
    response: doneSchema,
  }),
};
