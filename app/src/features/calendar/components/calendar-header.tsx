import { memo } from "react";

import { HeaderActions } from "@/components/screens/screen";
import { IconAction } from "@/components/ui/icon-action";
import { MoreMenu } from "@/components/ui/overlay/more-menu";
import { useGo } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";

interface CalendarHeaderProps {
  onToday: () => void;
  /** Left out, the calendar is the fleet's. */
  listingId?: string;
  title?: string;
  hasUnits?: boolean;
}

/** Memoised, as setting the header redraws the navigator, which a tap on a day should not. */
export const CalendarHeader = memo(function CalendarHeader({
  onToday,
  listingId: id,
  title,
  hasUnits,
}: CalendarHeaderProps) {
  const go = useGo();
  const { onHeader } = useColors();
  return (
    <HeaderActions>
      <IconAction icon="calendar-today" label="Go to today" color={onHeader} onPress={onToday} />
      {id && title ? (
        <MoreMenu
          subject={title}
          color={onHeader}
          choices={[
            { icon: "tune-variant", label: "Rental rules", onPress: () => go.navigate("CalendarRules", { id }) },
            ...(hasUnits ? [{ icon: "numeric", label: "Units", onPress: () => go.navigate("Units", { id }) }] : []),
            { icon: "link-variant", label: "Linked calendars", onPress: () => go.navigate("LinkedCalendars", { id }) },
            {
              icon: "wrench-outline",
              label: "Service records",
              onPress: () => go.navigate("Service", { listingId: id }),
            },
            { icon: "calendar-multiple", label: "Fleet", onPress: () => go.navigate("Fleet") },
            { icon: "eye-outline", label: "Open the listing", onPress: () => go.navigate("Listing", { id }) },
          ]}
        />
      ) : null}
    </HeaderActions>
  );
});
