import { useWatch } from "react-hook-form";

import { type ClaimCase, adminClaimRoutes, claimApprovalSchema, shareClaim } from "@peer-rental/core/claims";
import { formatCents } from "@peer-rental/core/money";

import { FormProblem } from "@/components/ui/form/form-problem";
import { MoneyField } from "@/components/ui/form/number-fields";
import { TextField } from "@/components/ui/form/text-field";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { useBookingMove } from "@/features/bookings/api/booking-move";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { WhoPays } from "./claim-record";

export function ApprovalSheet({ claim, onClose }: { claim: ClaimCase; onClose: () => void }) {
  const approve = useBookingMove(adminClaimRoutes.approve);
  const { control, submit, formState } = useSchemaForm(claimApprovalSchema, {
    draft: `claim-approval:${claim.id}`,
    defaultValues: { amount: claim.amount, reason: "" },
  });
  const amount = claimApprovalSchema.shape.amount.safeParse(useWatch({ control, name: "amount" })).data;
  const send = submit((body) => approve.mutateAsync({ params: { id: claim.id }, body }).then(onClose));
  return (
    <BottomSheet
      title="Approve the claim"
      onClose={onClose}
      footer={
        <PillButton
          label={amount ? `Approve ${formatCents(amount)}` : "Approve"}
          busy={formState.isSubmitting}
          onPress={send}
        />
      }
    >
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        hint={`The owner claimed ${formatCents(claim.amount)}.`}
      />
      {amount ? <WhoPays {...shareClaim(amount, claim.depositHeld)} /> : null}
      <TextField control={control} name="reason" label="Reason" hint="Both sides can read it." multiline />
      <FormProblem control={control} />
    </BottomSheet>
  );
}
