import { calendarRoutes } from "@peer-rental/core/calendar";

import { addMonths, firstDayOf, lastDayOf, monthOf } from "@/components/dates/months";
import { useApiQuery } from "@/hooks/use-api-query";
import { useServerStatus } from "@/hooks/use-server-status";

const MONTHS_BACK = 6;
const MONTHS_AHEAD = 24;

/** Every month that the owner can scroll to, in one request. */
export function useOwnerCalendar(id: string) {
  const status = useServerStatus();
  const month = status.data && monthOf(status.data.now);
  const query = month
    ? { from: firstDayOf(addMonths(month, -MONTHS_BACK)), to: lastDayOf(addMonths(month, MONTHS_AHEAD)) }
    : {};
  const calendar = useApiQuery(calendarRoutes.listing, { params: { id }, query }, { enabled: Boolean(month) });
  return month ? calendar : { ...status, data: undefined };
}
