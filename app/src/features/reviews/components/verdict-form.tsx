import { useController } from "react-hook-form";
import { Text } from "react-native-paper";

import type { Booking } from "@peer-rental/core/bookings";
import { REVIEW_DAYS, verdictSchema } from "@peer-rental/core/reviews";
import { describeSpan } from "@peer-rental/core/time";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { PersonLine } from "@/components/ui/portrait";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useWriteReview } from "../api/reviews";
import { StarChooser } from "./stars";

export function VerdictForm({ booking }: { booking: Booking }) {
  const go = useGo();
  const write = useWriteReview();
  const { control, submit } = useSchemaForm(verdictSchema, {
    defaultValues: { stars: 0, text: "" },
    draft: `review:${booking.id}`,
  });
  const { field, fieldState } = useController({ control, name: "stars" });
  const isRenter = booking.side === "renter";
  const send = submit((body) => write.mutateAsync({ params: { id: booking.id }, body }));

  return (
    <>
      <ScrollBody>
        <TintedCard>
          <PersonLine person={isRenter ? booking.owner : booking.renter} />
          <Text variant="titleMedium">{booking.lines.map((line) => line.title).join(", ")}</Text>
          <Muted>{describeSpan(booking)}</Muted>
        </TintedCard>
        <StarChooser
          label={isRenter ? "How was the rental?" : "How was the renter?"}
          value={field.value}
          onChange={field.onChange}
          problem={fieldState.error?.message}
        />
        <TextField
          control={control}
          name="text"
          label="Your review (optional)"
          hint={`Everyone can read it once you have both written, or after ${REVIEW_DAYS} days. It can't be changed.`}
          multiline
        />
      </ScrollBody>
      <ActionBar
        secondary={{ label: "Not now", onPress: () => go.goBack() }}
        primary={{ label: "Post review", busy: write.isPending || write.isSuccess, onPress: send }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
