import { z } from "zod";

import { requiredLine } from "@peer-rental/core/api";
import { zipSchema } from "@peer-rental/core/places";
import { type ItemChoice, MAX_ADDRESS, itemQuantitySchema, projectNameSchema } from "@peer-rental/core/projects";
import type { TimedSpan } from "@peer-rental/core/time";

const destinationSchema = z.object({
  deliveryAddress: requiredLine("Street address", MAX_ADDRESS),
  deliveryZip: zipSchema,
});

/** Fields that are hidden keep what was typed in them, so they are checked only while they count. */
export const itemFormSchema = z
  .object({
    span: z.custom<TimedSpan>().nullable(),
    deliveryLabel: z.string().nullable(),
    deliveryAddress: z.string(),
    deliveryZip: z.string(),
    /** Null starts a new project called `name`. */
    quantity: itemQuantitySchema,
    projectId: z.string().nullable(),
    name: z.string(),
  })
  .superRefine((values, context) => {
    const checks = [
      values.deliveryLabel === null ? null : destinationSchema.safeParse(values),
      values.projectId === null ? projectNameSchema.safeParse(values) : null,
    ];
    for (const { path, message } of checks.flatMap((check) => check?.error?.issues ?? [])) {
      context.addIssue({ code: "custom", path, message });
    }
  });
export type ItemValues = z.infer<typeof itemFormSchema>;

/** What can be priced so far: the dates, and the delivery once its ZIP code is whole. */
export function choiceToPrice({ span, deliveryLabel, deliveryZip }: ItemValues): ItemChoice | null {
  if (!span || deliveryLabel === null) return span;
  const zip = zipSchema.safeParse(deliveryZip);
  return zip.success ? { ...span, deliveryLabel, deliveryZip: zip.data } : null;
}
