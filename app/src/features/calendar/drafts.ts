import {
  type Block,
  type BlockPlan,
  WEEK_MINUTES,
  addMinutes,
  earlier,
  subtractInterval,
  toSpan,
} from "@peer-rental/core/calendar";
import { type Interval, type LocalDate, type Span, dateOf, overlaps, toInterval } from "@peer-rental/core/time";

import type { Schedule } from "./entries";

/** An edit that is on screen, and that the server has not yet agreed to. */
export interface Draft {
  listingIds: string[];
  span: Span;
  /** Left out, the span is freed. */
  plan?: BlockPlan;
}

function occurrences({ span, plan }: Draft, lastDay: LocalDate): Interval[] {
  const first = toInterval(span);
  if (!plan?.weekly) return [first];
  const lastStart = earlier(plan.repeatUntil ?? lastDay, lastDay);
  const all: Interval[] = [];
  for (let next = first; dateOf(next.from) <= lastStart;) {
    all.push(next);
    next = { from: addMinutes(next.from, WEEK_MINUTES), until: addMinutes(next.until, WEEK_MINUTES) };
  }
  return all;
}

const without = (blocks: Block[], cut: Interval): Block[] =>
  blocks.flatMap((block) =>
    block.reason === "owner" && overlaps(toInterval(block), cut)
      ? subtractInterval(toInterval(block), cut).map((part) => ({ ...block, ...toSpan(part) }))
      : block,
  );

function applyDraft<S extends Schedule>(schedule: S, draft: Draft, lastDay: LocalDate): S {
  const { listingId } = schedule;
  const { plan } = draft;
  if (!draft.listingIds.includes(listingId)) return schedule;

  const intervals = occurrences(draft, lastDay);
  const isBooked = schedule.blocks.some(
    (block) => block.booking && intervals.some((interval) => overlaps(toInterval(block), interval)),
  );
  if (plan && isBooked) return schedule;

  const added = plan
    ? intervals.map((interval): Block => {
        const { note, weekly } = plan;
        return {
          ...toSpan(interval),
          id: "draft",
          listingId,
          unitId: null,
          reason: "owner",
          note,
          weekly,
          clash: false,
        };
      })
    : [];
  return { ...schedule, blocks: [...intervals.reduce(without, schedule.blocks), ...added] };
}

/** The schedule as it will be. Applying a draft that the server already holds changes nothing more. */
export const withDrafts = <S extends Schedule>(schedule: S, drafts: Draft[], lastDay: LocalDate): S =>
  drafts.reduce((current, draft) => applyDraft(current, draft, lastDay), schedule);
