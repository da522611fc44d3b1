import type { Subject } from "@peer-rental/core/ledger";

import { useGo } from "@/hooks/use-go";

/** Gives the way to open a booking or a sale. A debt has no screen of its own. */
export function useOpenSubject(): (subject: Subject | null) => (() => void) | undefined {
  const go = useGo();
  return (subject) =>
    subject && subject.type !== "debt"
      ? () => go.navigate(subject.type === "booking" ? "Booking" : "Sale", { id: subject.id })
      : undefined;
}
