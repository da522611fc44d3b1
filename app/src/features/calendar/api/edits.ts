import { useState } from "react";

import {
  type BlockPlan,
  type CalendarEdit,
  type PricePlan,
  blockRoutes,
  priceRoutes,
} from "@peer-rental/core/calendar";
import { countOf } from "@peer-rental/core/text";
import { type Span, describeSpan } from "@peer-rental/core/time";

import { describeWeekdays } from "@/components/dates/months";
import { showOutcome } from "@/components/ui/overlay/prompts";
import { callApi, messageOf } from "@/lib/api-client";
import { refreshTopics } from "@/lib/query-client";

import type { Draft, Target } from "../drafts";
import { confirmDeclines, confirmKnockOns } from "./requests";

/** What became of the last edit. */
export interface EditReport {
  message: string;
  isRefusal?: boolean;
  editId?: string | null;
  /** It changed prices, which are undone by a route of their own. */
  isPrice?: boolean;
}

function reportSkipped({ skipped }: CalendarEdit, title: string, summary: string) {
  if (skipped.length === 0) return;
  void showOutcome({
    icon: "alert-outline",
    title,
    message: [summary, ...skipped.map((listing) => `${listing.title}: ${listing.reason}`)].join("\n\n"),
  });
}

/**
 * Edits are drafts drawn over the server's calendar, which is never changed in the cache. Dropping a draft is then a
 * whole rollback, and news from another device can arrive at any moment. Each action says whether it took effect.
 */
export function useCalendarEdits() {
  const [drafts, setDrafts] = useState<Draft[]>([]);
  const [report, setReport] = useState<EditReport | null>(null);

  async function attempt(send: () => Promise<EditReport | null>, draft?: Draft): Promise<boolean> {
    setReport(null);
    if (draft) setDrafts((current) => [...current, draft]);
    try {
      const outcome = await send();
      // The draft stays until the real thing has come, or the calendar would blink.
      if (outcome) await refreshTopics(["calendar"]);
      setReport(outcome);
      return outcome !== null;
    } catch (error) {
      setReport({ message: messageOf(error), isRefusal: true });
      void refreshTopics(["calendar"]);
      return false;
    } finally {
      setDrafts((current) => current.filter((other) => other !== draft));
    }
  }

  const onListings = ({ changed }: Pick<CalendarEdit, "changed">, asked: string[]) =>
    asked.length > 1 ? ` on ${countOf(changed.length, "listing")}` : "";

  const block = ({ listingIds, unitIds = [] }: Target, plan: BlockPlan) =>
    attempt(
      async () => {
        const [id, ...others] = listingIds;
        const body = { ...plan, listingIds, unitIds, moveRentals: true };
        if (!(await confirmDeclines(body))) return null;
        const edit = await (id && others.length === 0 && unitIds.length <= 1
          ? callApi(blockRoutes.add, { params: { id }, body: { ...plan, unitId: unitIds[0], moveRentals: true } })
          : callApi(blockRoutes.addMany, { body }));
        const when = describeSpan(plan) + (plan.weekly ? " every week" : "");
        const wereAllSkipped = edit.skipped.length === listingIds.length;
        const message = wereAllSkipped ? "Nothing was blocked." : `Blocked ${when}${onListings(edit, listingIds)}.`;
        reportSkipped(edit, `${countOf(edit.skipped.length, "listing")} skipped`, message);
        return { message, editId: edit.editId };
      },
      { listingIds, unitIds, span: plan, plan },
    );

  const free = ({ listingIds, unitIds }: Target, { start, end }: Span) =>
    attempt(
      async () => {
        const edit = await callApi(blockRoutes.freeMany, { body: { start, end, listingIds, unitIds } });
        const message = `Freed ${describeSpan({ start, end })}${onListings(edit, listingIds)}.`;
        reportSkipped(edit, "Some dates are still taken", "Only your own blocks were freed.");
        return { message, editId: edit.editId };
      },
      { listingIds, unitIds, span: { start, end } },
    );

  /** A refusal is thrown, so that the sheet shows it beside what was typed. */
  async function setPrice(listingIds: string[], plan: PricePlan) {
    const edit = await callApi(priceRoutes.setMany, { body: { ...plan, listingIds } });
    await refreshTopics(plan.weekly ? ["calendar", "listings"] : ["calendar"]);
    const when = plan.weekly ? `every ${describeWeekdays(plan)}` : describeSpan(plan);
    const message = edit.editId ? `Priced ${when}${onListings(edit, listingIds)}.` : `${when} had no price of its own.`;
    setReport({ message, editId: edit.editId, isPrice: true });
  }

  /** Only the last edit can be undone, so a note takes the place of whatever Undo stood for. A refusal is thrown. */
  async function annotate(id: string, note: string) {
    const { editId } = await callApi(blockRoutes.annotate, { params: { id }, body: { note } });
    await refreshTopics(["calendar"]);
    setReport({ message: "Saved the note.", editId });
  }

  const removeRepeats = (id: string) =>
    attempt(async () => {
      const { editId } = await callApi(blockRoutes.remove, { params: { id } });
      return { message: "Removed the weekly block.", editId };
    });

  const undo = (id: string) =>
    attempt(async () => {
      const params = { id };
      // Putting a block back declines the requests that have come in for its dates. A no leaves Undo on offer.
      if (!report?.isPrice && !(await confirmKnockOns(await callApi(blockRoutes.previewUndo, { params }), "undo"))) {
        return report;
      }
      await callApi(report?.isPrice ? priceRoutes.undo : blockRoutes.undo, { params });
      return { message: "Undone." };
    });

  return {
    drafts,
    report,
    block,
    free,
    setPrice,
    annotate,
    removeRepeats,
    undo,
    dismissRefusal: () => report?.isRefusal && setReport(null),
  };
}

export type CalendarEdits = ReturnType<typeof useCalendarEdits>;
