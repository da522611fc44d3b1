import type { Deal, World } from "./world.ts";

// The model must know which requests took effect, and in what order. Triggers write that down, so an entry commits or
// dies with its transaction. No entry holds an amount.

const SET_UP = [
  `create table simulation_journal (
    position bigserial, booking_id uuid, kind text, "by" text, at timestamptz, text text,
    primary key (booking_id, position))`,

  // Every rental that has a unit or has been promised one, whether it was booked here or elsewhere.
  `create view simulation_rentals as
    select rental.*, block.unit_id from (
      select line.id, booking_id, line.listing_id, line.status, pickup_at, due_at
        from booking_lines line join bookings on bookings.id = booking_id
        where bookings.status in ('approved', 'active') and line.status in ('waiting', 'out', 'reported')
      union all select id, null, listing_id, case when handed_over_at is null then 'waiting' else 'out' end,
          pickup::timestamp at time zone 'America/Chicago', due::timestamp at time zone 'America/Chicago'
        from outside_rentals where returned_at is null
    ) rental left join blocks block using (id)`,

  // Since when a unit that the booking waits for has been due from someone else. A lost one always has.
  `create function simulation_due_elsewhere(booking uuid) returns timestamptz language plpgsql as $$ begin
    return (select min(case
        when exists (select from blocks where id = mine.unit_id and reason = 'lost') then 'epoch'
        when exists (select from listings where id = mine.listing_id and not active) then 'epoch'
        else (select min(due_at) from simulation_rentals other
          where other.unit_id = mine.unit_id and other.status = 'out' and other.booking_id is distinct from booking)
      end) from simulation_rentals mine where mine.booking_id = booking and mine.status = 'waiting');
  end $$`,

  ...Object.entries({
    "insert on request_effects for each row": `new.subject_id, 'request', null, simulation_due_elsewhere(new.subject_id), new.key`,
    "insert on booking_events for each row": `new.booking_id, new.kind, new."by", new.at, new.text`,
    "insert on extensions for each row": `new.booking_id, 'lateTimeAsked', null, new.expires_at, null`,
    "update on claims for each row when (old.payout_id is null and new.payout_id is not null)": `
      new.booking_id, 'claimPaid', case when new.decision->>'fromDeposit' <> '0' then 'deposit' end, null, null`,
  }).flatMap(([moment, values], index) => [
    `create function simulation_note_${index}() returns trigger language plpgsql as $$ begin
      insert into simulation_journal (booking_id, kind, "by", at, text) values (${values}); return null;
    end $$`,
    `create trigger simulation after ${moment} execute function simulation_note_${index}()`,
  ]),
];

export async function startJournal(world: World): Promise<void> {
  for (const statement of SET_UP) await world.query(statement);
}

/** Brings a booking's model up to date. */
export async function follow(world: World, deal: Deal): Promise<void> {
  const entries = await world.query(
    "select * from simulation_journal where booking_id = $1 and position > $2 order by position",
    [deal.id, deal.followed],
  );
  for (const { position, kind, by, at, text } of entries) {
    deal.followed = position;
    try {
      if (kind !== "request") deal.history.noteEvent({ kind, by, text, at: at?.getTime() });
      else deal.history.noteRequest({ ...world.requests.get(text), dueElsewhereAt: at?.getTime() });
    } catch (cause) {
      throw new Error(`${cause.message} Booking ${deal.id}`, { cause });
    }
  }
}
