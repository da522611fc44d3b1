import {
  type Booking,
  type LineStatus,
  MAX_CONDITION_PHOTOS,
  bookingRoutes,
  conditionReportSchema,
} from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { PhotosField } from "@/features/media/components/photos-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useBookingAction } from "../api/bookings";
import { ACTION_LABELS } from "../labels";
import { LineChoices } from "./line-choices";
import { useBackToBooking } from "./open-action";

type Exchange = "handover" | "return" | "reportReturned";

const EXCHANGES: Record<Exchange, { from: LineStatus[]; question: string; terms: string }> = {
  handover: {
    from: ["waiting"],
    question: "What are you handing over?",
    terms: "Once it is handed over, the booking can't be cancelled.",
  },
  return: {
    from: ["out", "reported"],
    question: "What came back?",
    terms: "Once everything is back you have 48 hours to claim for damage. Your payout follows.",
  },
  reportReturned: {
    from: ["out"],
    question: "What did you return?",
    terms: "Late time stops counting. Your return stands after 48 hours unless the owner reports a problem.",
  },
};

/** Records that items changed hands, and in what condition. */
export function ConditionForm({ booking, action }: { booking: Booking; action: Exchange }) {
  const { id, deposit, depositState } = booking;
  const { from, question, terms } = EXCHANGES[action];
  const backToBooking = useBackToBooking(id);
  const mutation = useBookingAction(bookingRoutes[action]);
  const lines = booking.lines.filter((line) => from.includes(line.status) && !line.missed);
  const lineIds = lines.map((line) => line.id);
  const { control, submit, formState } = useSchemaForm(conditionReportSchema, {
    draft: [action, ...lineIds].join(":"),
    defaultValues: { lineIds, photos: [], note: "" },
  });
  const holdsDeposit = action === "handover" && depositState === "scheduled";

  return (
    <>
      <ScrollBody>
        <LineChoices control={control} name="lineIds" label={question} lines={lines} />
        <PhotosField
          control={control}
          name="photos"
          label="Condition photos (optional)"
          hint="Both of you can see them, and support compares them if there is a claim."
          max={MAX_CONDITION_PHOTOS}
        />
        <TextField control={control} name="note" label="Note (optional)" placeholder="Fuel, hours, marks" multiline />
        <Callout message={holdsDeposit ? `The ${formatCents(deposit)} deposit is held now. ${terms}` : terms} />
      </ScrollBody>
      <ActionBar
        primary={{
          label: ACTION_LABELS[action],
          busy: formState.isSubmitting,
          onPress: submit((body) => mutation.mutateAsync({ params: { id }, body }).then(backToBooking)),
        }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
