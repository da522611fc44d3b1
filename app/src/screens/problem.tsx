import { Screen } from "@/components/screens/screen";
import { LoadedBooking, OpenAction } from "@/features/bookings/components/open-action";
import { ProblemForm } from "@/features/bookings/components/problem-form";
import type { ScreenProps } from "@/hooks/use-go";

export default function ProblemScreen({ route }: ScreenProps<"Problem">) {
  return (
    <Screen title="Report a problem">
      <LoadedBooking id={route.params.id}>
        {(booking) => (
          <OpenAction action="reportProblem" booking={booking}>
            <ProblemForm booking={booking} />
          </OpenAction>
        )}
      </LoadedBooking>
    </Screen>
  );
}
