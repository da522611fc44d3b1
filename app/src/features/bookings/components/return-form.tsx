import { useController } from "react-hook-form";

import { type Booking, bookingRoutes, returnSchema } from "@peer-rental/core/bookings";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FormProblem } from "@/components/ui/form/form-problem";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useBookingAction } from "../api/bookings";
import { ACTION_LABELS } from "../labels";
import { ConditionFields } from "./condition-fields";
import { LineChoices, tickedAtFirst } from "./line-choices";
import { useBackToBooking } from "./open-action";
import { ReturnTime } from "./return-time";

const WORDS = {
  return: {
    question: "What came back?",
    terms: "Once everything is marked returned you have 48 hours to claim for damage. Your payout follows.",
  },
  reportReturned: {
    question: "What did you return?",
    terms: "Late time stops counting. Your return stands after 48 hours unless the owner says that it isn't back.",
  },
};

/** The owner marks items returned, or the renter says that they are. */
export function ReturnForm({
  booking,
  action,
  lineId,
}: {
  booking: Booking;
  action: keyof typeof WORDS;
  lineId?: string;
}) {
  const { id } = booking;
  const isOwner = action === "return";
  const backToBooking = useBackToBooking(id);
  const mutation = useBookingAction(bookingRoutes[action]);
  const lines = booking.lines.filter(({ status }) => status === "out" || (isOwner && status === "reported"));
  const lineIds = tickedAtFirst(lines, lineId);
  const { control, submit, formState } = useSchemaForm(returnSchema, {
    draft: [action, ...lineIds].join(":"),
    defaultValues: { lineIds, photos: [], note: "", returnedAt: null },
  });
  const { field, fieldState } = useController({ control, name: "returnedAt" });

  return (
    <>
      <ScrollBody>
        <LineChoices control={control} name="lineIds" label={WORDS[action].question} lines={lines} />
        {isOwner && (
          <ReturnTime
            label="When did it come back?"
            hint="Late time counts until then."
            unsetLabel={lines.every((line) => line.status === "reported") ? "When the renter said" : "Just now"}
            problem={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
            {...{ booking, lines }}
          />
        )}
        <ConditionFields control={control} />
        <Callout message={WORDS[action].terms} />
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
