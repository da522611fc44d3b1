import { sql } from "kysely";

import type { Whereabouts } from "@peer-rental/core/today";

import type { Context } from "../../kernel/context.ts";

export async function readWhereabouts(ctx: Context, ownerId: string): Promise<Whereabouts[]> {
  const { rows } = await sql<Whereabouts>`
    select listings.id as listing_id, rentals.*
    from listings,
      lateral (select ${ctx.clock.now()}::timestamptz at time zone listings.time_zone as now) wall,
      lateral (
        select count(*) filter (where stage = 'out') as out,
          count(*) filter (where stage = 'out' and due < wall.now) as overdue,
          min(due) filter (where stage = 'out') as due_back,
          min(pickup) filter (where stage = 'reserved') as next_pickup
        from blocks
        where listing_id = listings.id and tsrange(starts, reach) && tsrange(wall.now, null)
          and stage in ('reserved', 'out')
        having count(*) > 0
      ) rentals
    where listings.owner_id = ${ownerId}
  `.execute(ctx.db);
  return rows;
}
