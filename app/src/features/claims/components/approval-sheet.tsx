import { useWatch } from "react-hook-form";

import { type ClaimCase, adminClaimRoutes, claimApprovalSchema, shareClaim } from "@peer-rental/core/claims";
import { formatCents } from "@peer-rental/core/money";

import { MoneyField } from "@/components/ui/form/number-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { useBookingAction } from "@/features/bookings/api/bookings";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { WhoPays } from "./claim-record";

export function ApprovalSheet({ claim, onClose }: { claim: ClaimCase; onClose: () => void }) {
  const approve = useBookingAction(adminClaimRoutes.approve);
  const { control, submit } = useSchemaForm(claimApprovalSchema, {
    draft: `claim-approval:${claim.id}`,
    defaultValues: { amount: claim.amount, reason: "" },
  });
  const amount = claimApprovalSchema.shape.amount.safeParse(useWatch({ control, name: "amount" })).data;
  const send = submit((body) => approve.mutateAsync({ params: { id: claim.id }, body }).then(onClose));
  return (
    <SubmitSheet
      title="Approve the claim"
      onClose={onClose}
      control={control}
      button={{ label: amount ? `Approve ${formatCents(amount)}` : "Approve", onPress: send }}
    >
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        hint={`The owner claimed ${formatCents(claim.amount)}.`}
      />
      {amount ? <WhoPays {...shareClaim(amount, claim.depositHeld)} /> : null}
      <TextField control={control} name="reason" label="Reason" hint="Both sides can read it." multiline />
    </SubmitSheet>
  );
}
