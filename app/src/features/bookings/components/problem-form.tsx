import { type Booking, MAX_CONDITION_PHOTOS, bookingRoutes, problemReportSchema } from "@peer-rental/core/bookings";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { ToggleField } from "@/components/ui/form/toggle";
import { PhotosField } from "@/features/media/components/photos-field";
import { useGo } from "@/hooks/use-go";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useBookingAction } from "../api/bookings";
import { otherParty } from "../labels";
import { useBackToBooking } from "./open-action";

export function ProblemForm({ booking }: { booking: Booking }) {
  const { id, side, lines, actions } = booking;
  const go = useGo();
  const mayDenyReturn = side === "owner" && lines.some(({ status }) => status === "reported");
  const backToBooking = useBackToBooking(id);
  const report = useBookingAction(bookingRoutes.reportProblem);
  const { control, submit, formState } = useSchemaForm(problemReportSchema, {
    draft: `problem:${id}`,
    defaultValues: { description: "", photos: [], notBack: false },
  });
  return (
    <>
      <ScrollBody>
        {actions.includes("fileClaim") && (
          <Callout
            icon="shield-check-outline"
            title="Is it damaged?"
            message="Damage is paid through a claim, from the deposit and the protection plan."
            action={{
              kind: "outlined",
              label: "File a claim",
              onPress: () => go.replace("Claim", { id, another: "true" }),
            }}
          />
        )}
        <Callout message="For a no-show, an item that never came, or a return that you disagree about. Support steps in, and the payout waits until they have settled it." />
        {mayDenyReturn && (
          <ToggleField
            control={control}
            name="notBack"
            label="The item isn't back"
            hint="The renter says that they returned it. Turn this on if they didn't, and late time counts again."
          />
        )}
        <TextField
          control={control}
          name="description"
          label="What happened"
          hint={`${otherParty(booking).displayName} can read this too.`}
          multiline
        />
        <PhotosField control={control} name="photos" label="Photos (optional)" max={MAX_CONDITION_PHOTOS} />
      </ScrollBody>
      <ActionBar
        primary={{
          label: "Send to support",
          busy: formState.isSubmitting,
          onPress: submit((body) => report.mutateAsync({ params: { id }, body }).then(backToBooking)),
        }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
