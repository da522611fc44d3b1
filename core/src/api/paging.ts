import { z } from "zod";

import { idSchema } from "./fields.ts";

export const MAX_PAGE_SIZE = 100;

/** The query of a list that is paged by id. Ids grow with time, so id order is the order of creation. */
export const pageQuery = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE, `A page holds at most ${MAX_PAGE_SIZE} items.`)
    .default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <S extends z.ZodType>(item: S) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}
