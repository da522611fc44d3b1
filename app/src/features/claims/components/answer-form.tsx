import { Text } from "react-native-paper";

import { MAX_CONDITION_PHOTOS } from "@peer-rental/core/bookings";
import { type Claim, claimAnswerSchema, claimRoutes } from "@peer-rental/core/claims";
import { formatCents } from "@peer-rental/core/money";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { TintedCard } from "@/components/ui/tinted-card";
import { useBookingAction } from "@/features/bookings/api/bookings";
import { PhotosField } from "@/features/media/components/photos-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

export function AnswerForm({ claim, onDone }: { claim: Claim; onDone: () => void }) {
  const answer = useBookingAction(claimRoutes.answer);
  const { control, submit, formState } = useSchemaForm(claimAnswerSchema, {
    draft: `claim-answer:${claim.id}`,
    defaultValues: { answer: claim.answer ?? "", photos: claim.answerPhotos },
  });
  return (
    <>
      <ScrollBody>
        <TintedCard title={`The owner claims ${formatCents(claim.amount)}`}>
          <Text variant="bodyLarge">{claim.description}</Text>
        </TintedCard>
        <TextField
          control={control}
          name="answer"
          label="Your answer"
          hint="Support and the owner can read it."
          multiline
        />
        <PhotosField control={control} name="photos" label="Photos (optional)" max={MAX_CONDITION_PHOTOS} />
      </ScrollBody>
      <ActionBar
        secondary={{ label: "Not now", onPress: onDone }}
        primary={{
          label: "Send answer",
          busy: formState.isSubmitting,
          onPress: submit((body) =>
            answer
              .mutateAsync({ params: { id: claim.id }, body: { ...body, expectedAmount: claim.amount } })
              .then(onDone),
          ),
        }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
