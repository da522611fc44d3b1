import type { ReactNode } from "react";

import { type Booking, bookingRoutes } from "@peer-rental/core/bookings";

import { ButtonPair } from "@/components/ui/action-bar";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { otherParty } from "../labels";

export interface ActionSheetProps {
  booking: Booking;
  onClose: () => void;
}

interface NoteSheetProps extends ActionSheetProps {
  title: string;
  confirmLabel: string;
  disabled?: boolean;
  children: ReactNode;
  onSend: (note: string | undefined) => Promise<unknown>;
}

/** Ends a booking, with an optional word to the other side. */
export function NoteSheet({ booking, title, confirmLabel, disabled, children, onSend, onClose }: NoteSheetProps) {
  const { control, submit, formState } = useSchemaForm(bookingRoutes.decline.body, {
    draft: `parting-note:${booking.id}`,
    defaultValues: { note: "" },
  });
  const send = submit(({ note }) => onSend(note || undefined).then(onClose));
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <FormProblem control={control} />
          <ButtonPair
            secondary={{ label: "Keep it", onPress: onClose }}
            primary={{ label: confirmLabel, kind: "danger", disabled, busy: formState.isSubmitting, onPress: send }}
          />
        </>
      }
    >
      {children}
      <TextField control={control} name="note" label={`Note to ${otherParty(booking).displayName} (optional)`} />
    </BottomSheet>
  );
}
