import { Screen } from "@/components/screens/screen";
import { FleetCalendar } from "@/features/calendar/components/fleet-calendar";
import { RecordSheet } from "@/features/service/components/record-sheet";

export default function FleetScreen() {
  return (
    <Screen title="Fleet">
      <FleetCalendar renderServiceSheet={(props) => <RecordSheet {...props} />} />
    </Screen>
  );
}
