import {
  type Block,
  type BlockPlan,
  repeatsIn,
  subtractInterval,
  toSpan,
  weeklyFrom,
} from "@peer-rental/core/calendar";
import { type Interval, type LocalDate, type Span, overlaps, toInterval } from "@peer-rental/core/time";

import type { Schedule } from "./entries";

/** What an edit is for. A listing that has any of `unitIds` is edited on those units only. */
export interface Target {
  listingIds: string[];
  unitIds?: string[];
}

/** An edit that is on screen, and that the server has not yet agreed to. */
export interface Draft extends Target {
  span: Span;
  /** Left out, the span is freed. */
  plan?: BlockPlan;
}

function occurrences({ span, plan }: Draft, lastDay: LocalDate): Interval[] {
  const first = toInterval(span);
  const { until } = toInterval({ start: lastDay, end: lastDay });
  return plan?.weekly ? repeatsIn(weeklyFrom(first, plan.repeatUntil), { from: first.from, until }) : [first];
}

function applyDraft<S extends Schedule>(schedule: S, draft: Draft, lastDay: LocalDate): S {
  const { listingId } = schedule;
  const { plan } = draft;
  if (!draft.listingIds.includes(listingId)) return schedule;
  const named = schedule.units.map(({ id }) => id).filter((id) => draft.unitIds?.includes(id));
  const isTargeted = ({ unitId }: Block) => named.length === 0 || (unitId !== null && named.includes(unitId));

  const intervals = occurrences(draft, lastDay);
  const isBooked = schedule.blocks.some(
    (block) =>
      block.booking && isTargeted(block) && intervals.some((interval) => overlaps(toInterval(block), interval)),
  );
  if (plan && isBooked) return schedule;

  const without = (blocks: Block[], cut: Interval): Block[] =>
    blocks.flatMap((block) =>
      block.reason === "owner" && isTargeted(block) && overlaps(toInterval(block), cut)
        ? subtractInterval(toInterval(block), cut).map((part) => ({ ...block, ...toSpan(part) }))
        : block,
    );
  const added = (named.length > 0 ? named : [null]).flatMap((unitId) =>
    intervals.flatMap((interval): Block | [] => {
      if (!plan) return [];
      const { note, weekly } = plan;
      return { ...toSpan(interval), id: "draft", listingId, unitId, reason: "owner", note, weekly, clash: false };
    }),
  );
  return { ...schedule, blocks: [...intervals.reduce(without, schedule.blocks), ...added] };
}

/** The schedule as it will be. Applying a draft that the server already holds changes nothing more. */
export const withDrafts = <S extends Schedule>(schedule: S, drafts: Draft[], lastDay: LocalDate): S =>
  drafts.reduce((current, draft) => applyDraft(current, draft, lastDay), schedule);
