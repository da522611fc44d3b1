import { localDateSchema } from "@peer-rental/core/time";

import { ListingCalendar } from "@/features/calendar/components/listing-calendar";
import { RecordSheet } from "@/features/service/components/record-sheet";
import type { ScreenProps } from "@/hooks/use-go";

export default function CalendarScreen({ route: { params } }: ScreenProps<"Calendar">) {
  return (
    <ListingCalendar
      key={params.id}
      listingId={params.id}
      date={localDateSchema.safeParse(params.date).data}
      unitId={params.unitId}
      renderServiceSheet={(props) => <RecordSheet {...props} />}
    />
  );
}
