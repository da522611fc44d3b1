import { useEffect } from "react";

import { create } from "zustand";

import { useStableCallback } from "@/hooks/use-stable-callback";

import { PillButton } from "../pill-button";
import { Fill, Row } from "../stack";
import { Muted } from "../typography";

/** The open forms that show a restored draft, by their `control`, each with its way to discard the draft. */
const useRestored = create<{ control: object; discard: () => void }[]>(() => []);

/** Tells a form's `DraftNotice` whether to show. */
export function useDraftNotice(control: object, isRestored: boolean, onDiscard: () => void): void {
  const discard = useStableCallback(onDiscard);
  useEffect(() => {
    if (!isRestored) return;
    useRestored.setState((forms) => [...forms, { control, discard }], true);
    return () => useRestored.setState((forms) => forms.filter((form) => form.control !== control), true);
  }, [control, isRestored, discard]);
}

/** Says that a form has opened with earlier changes, which would otherwise look saved. */
export function DraftNotice({ control }: { control: object }) {
  const discard = useRestored((forms) => forms.find((form) => form.control === control)?.discard);
  if (!discard) return null;
  return (
    <Row>
      <Fill>
        <Muted>You have unsaved changes from earlier.</Muted>
      </Fill>
      <PillButton kind="text" label="Discard" spokenLabel="Discard changes" onPress={discard} />
    </Row>
  );
}
