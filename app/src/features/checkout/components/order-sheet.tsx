import { useState } from "react";

import type { Order } from "@peer-rental/core/checkout";
import { formatCents } from "@peer-rental/core/money";
import type { Project } from "@peer-rental/core/projects";

import { Muted } from "@/components/ui/typography";
import { usePaymentMethods } from "@/features/payments/api/methods";
import { AddMethodSheet } from "@/features/payments/components/add-method-sheet";
import { MethodChooser } from "@/features/payments/components/method-chooser";
import { PaySheet } from "@/features/payments/components/pay-sheet";

import { describeCharge } from "./order-terms";

interface OrderSheetProps {
  project: Project;
  busy: boolean;
  problem?: string;
  onOrder: (order: Order) => void;
  onClose: () => void;
}

export function OrderSheet({ project, onOrder, ...sheet }: OrderSheetProps) {
  const { chargedNow, heldNow } = project;
  const methods = usePaymentMethods().data?.items;
  const [depositMethodId, setDepositMethodId] = useState<string>();
  const [wasAskedToAdd, setWasAskedToAdd] = useState(false);
  const isBank = (methodId?: string) => methods?.find(({ id }) => id === methodId)?.kind === "bank";
  const needsCard = (methodId?: string) => project.deposit > 0 && isBank(methodId);

  // Someone with no way to pay has only one thing to do here, so it is opened for them.
  if (methods?.length === 0 && !wasAskedToAdd) return <AddMethodSheet onClose={() => setWasAskedToAdd(true)} />;

  return (
    <PaySheet
      {...sheet}
      visible
      title="Confirm your order"
      actionLabel={chargedNow === 0 ? "Request for" : heldNow === 0 ? "Book and pay" : "Book and request for"}
      amount={project.total}
      onPay={(paymentMethodId) =>
        onOrder({
          projectId: project.id,
          paymentMethodId,
          depositMethodId: needsCard(paymentMethodId) ? depositMethodId : undefined,
          expectedTotal: project.total,
          expectedDeposit: project.deposit,
          expectedChargedNow: chargedNow,
        })
      }
    >
      {(methodId) => (
        <>
          <Muted>
            {chargedNow > 0
              ? `${describeCharge(project)}${heldNow > 0 ? " until its owner approves" : ""}.`
              : isBank(methodId)
                ? "Nothing leaves your account until an owner approves."
                : "This is held now, and charged only when an owner approves."}
          </Muted>
          {needsCard(methodId) && (
            <>
              <MethodChooser
                cardsOnly
                label="Card for the deposit"
                value={depositMethodId}
                onChange={setDepositMethodId}
              />
              <Muted>A bank account can’t hold the {formatCents(project.deposit)} deposit, so it needs a card.</Muted>
            </>
          )}
        </>
      )}
    </PaySheet>
  );
}
