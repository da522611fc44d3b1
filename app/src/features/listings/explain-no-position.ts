import { explainPermission } from "@/features/media/explain-permission";
import { showToast } from "@/lib/toast";

export function explainNoPosition(cause: "denied" | "unavailable"): void {
  if (cause === "denied") void explainPermission("location");
  else showToast("We couldn't find your position. Check that location services are on.");
}
