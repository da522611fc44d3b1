import { countOf } from "@peer-rental/core/text";

import { PillButton } from "@/components/ui/pill-button";

import type { Entry } from "../entries";

/** What waits for the owner, wherever on the calendar it lies. */
export const CONCERNS = {
  requests: { title: "Requests", icon: "help-circle-outline", holds: ({ kind }: Entry) => kind === "request" },
  clashes: { title: "Clashes", icon: "alert-outline", holds: ({ block }: Entry) => Boolean(block?.clash) },
  atRisk: { title: "Rentals at risk", icon: "swap-horizontal", holds: ({ trouble }: Entry) => trouble === "unit" },
};
export type Concern = keyof typeof CONCERNS;

export function AttentionChips({ entries, onOpen }: { entries: Entry[]; onOpen: (concern: Concern) => void }) {
  const requests = entries.filter(CONCERNS.requests.holds).length;
  const clashes = entries.filter((entry) => entry.kind === "booking" && entry.block?.clash).length;
  const atRisk = entries.filter(CONCERNS.atRisk.holds).length;
  const chip = (concern: Concern, label: string) => (
    <PillButton kind="tonal" icon={CONCERNS[concern].icon} label={label} onPress={() => onOpen(concern)} />
  );
  return (
    <>
      {requests > 0 && chip("requests", countOf(requests, "request"))}
      {clashes > 0 && chip("clashes", countOf(clashes, "clash", "clashes"))}
      {atRisk > 0 && chip("atRisk", `${atRisk} at risk`)}
    </>
  );
}
