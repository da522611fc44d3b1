import type { Project } from "@peer-rental/core/projects";
import { countOf } from "@peer-rental/core/text";

import { useIsOnline } from "@/lib/network";

/** Why this cart can't be checked out just now, if it can't. */
export function useCheckoutObstacle({ items }: Project): string | null {
  const isOnline = useIsOnline();
  const blocked = items.filter((item) => item.problem !== null).length;
  if (!isOnline) return "Checkout needs a connection.";
  if (items.some((item) => item.problemCode === "id_required")) return "Have your ID checked to check out.";
  return blocked > 0 ? `Fix or remove ${countOf(blocked, "item")} to check out.` : null;
}
