import { useState } from "react";

import type { Selection } from "@/components/dates/selection";

import type { CalendarEdits } from "./api/edits";

/** A calendar's selection. `clear` gives a way to put it back after a refused edit, unless another was made since. */
export function useSelection<Chosen extends Selection>(edits: CalendarEdits) {
  const [selection, setSelection] = useState<Chosen | null>(null);

  function select(next: Chosen | null) {
    edits.dismissRefusal();
    // A drag reports every point that it passes, and most are in the same cell as the last.
    setSelection((current) => (JSON.stringify(current) === JSON.stringify(next) ? current : next));
  }

  function clear() {
    select(null);
    return () => setSelection((current) => current ?? (selection && { ...selection, isOpen: false }));
  }

  function removeRepeats(blockId: string) {
    select(null);
    void edits.removeRepeats(blockId);
  }

  return { selection, select, clear, blockActions: { removeRepeats, annotate: edits.annotate } };
}

export type BlockActions = ReturnType<typeof useSelection>["blockActions"];
