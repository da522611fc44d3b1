import { type Booking, bookingRoutes } from "@peer-rental/core/bookings";
import { countOf } from "@peer-rental/core/text";

import { callApi } from "@/lib/api-client";

/**
 * Tells an owner which requests and changes of other renters would end if this booking got its dates. It is empty where
 * none would. The server is asked, as they may be newer than the screen.
 */
export async function askWhatIsDisplaced({ id, side }: Pick<Booking, "id" | "side">): Promise<string> {
  if (side !== "owner") return "";
  const { count, changeCount, changes } = await callApi(bookingRoutes.rivals, { params: { id } });
  const named = changes.map(
    ({ renter, change }) => `${renter.displayName}'s ${change?.isExtension ? "extension" : "change"}`,
  );
  const waiting = changeCount > changes.length ? countOf(changeCount, "change") : named.join(" and ");
  return [
    count > 0 && `This declines ${countOf(count, "other request")} for these dates.`,
    changeCount > 0 && `It takes time that is wanted for ${waiting}, which then can't be accepted.`,
  ]
    .filter(Boolean)
    .join(" ");
}
