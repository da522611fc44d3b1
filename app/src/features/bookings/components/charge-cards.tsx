import { useState } from "react";
import { Text } from "react-native-paper";

import {
  type Booking,
  CHARGE_STATUS_LABELS,
  type ChargeStatus,
  type ExtraCharge,
  chargeRoutes,
  isUndecidedCharge,
} from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { ButtonPair } from "@/components/ui/action-bar";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { PillButton } from "@/components/ui/pill-button";
import { FigureRow } from "@/components/ui/rows";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import type { Tone } from "@/components/ui/tone";
import { Muted } from "@/components/ui/typography";
import { PhotoStrip } from "@/features/media/components/photo-strip";
import { useGo } from "@/hooks/use-go";
import { messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { useBookingAction } from "../api/bookings";
import { DecideChargeSheet, DisputeChargeSheet, PayChargeSheet } from "./charge-sheets";

const TONES: Record<ChargeStatus, Tone> = {
  requested: "warning",
  disputed: "warning",
  confirming: "info",
  paid: "success",
  owed: "danger",
  denied: "neutral",
  withdrawn: "neutral",
};

const SHEETS = { pay: PayChargeSheet, dispute: DisputeChargeSheet, decide: DecideChargeSheet };

function ChargeCard({ charge, side }: { charge: ExtraCharge; side: Booking["side"] }) {
  const go = useGo();
  const withdrawing = useBookingAction(chargeRoutes.withdraw);
  const [opened, setOpened] = useState<keyof typeof SHEETS>();
  const { id, status, amount, askedAmount, note, photos, objection, ruling } = charge;
  const Sheet = opened && SHEETS[opened];
  const isOpen = isUndecidedCharge(charge);

  async function withdraw() {
    const question = {
      title: "Withdraw this charge?",
      message: "The renter pays nothing for it.",
      confirmLabel: "Withdraw",
    };
    if (await askToConfirm(question))
      withdrawing.mutate({ params: { id } }, { onError: (error) => showToast(messageOf(error)) });
  }

  return (
    <TintedCard>
      <FigureRow
        strong
        label="Extra charge"
        note={amount > 0 && amount < askedAmount ? `Support allowed this much of ${formatCents(askedAmount)}` : null}
        value={formatCents(amount || askedAmount)}
      />
      <Tag
        tone={TONES[status]}
        label={status === "requested" && side === "renter" ? "Waiting for you" : CHARGE_STATUS_LABELS[status]}
      />
      <Text variant="bodyMedium">{note}</Text>
      <PhotoStrip urls={photos} width={64} />
      {objection ? <Muted>Renter: “{objection}”</Muted> : null}
      {ruling ? <Muted>Support: “{ruling}”</Muted> : null}
      {isOpen && side === "renter" && (
        <ButtonPair
          secondary={objection ? undefined : { label: "Dispute", onPress: () => setOpened("dispute") }}
          primary={{ label: `Pay ${formatCents(amount)}`, onPress: () => setOpened("pay") }}
        />
      )}
      {isOpen && side === "owner" && (
        <PillButton
          kind="text"
          label="Withdraw the charge"
          busy={withdrawing.isPending}
          onPress={() => void withdraw()}
        />
      )}
      {status === "disputed" && !side && <PillButton label="Decide the charge" onPress={() => setOpened("decide")} />}
      {status === "owed" && side === "renter" && (
        <PillButton label="Pay what you owe" onPress={() => go.navigate("PaymentHistory")} />
      )}
      {Sheet && <Sheet charge={charge} onClose={() => setOpened(undefined)} />}
    </TintedCard>
  );
}

/** A booking's extra charges that are not yet settled, with what the viewer can do about each. The timeline has the rest. */
export const ChargeCards = ({ booking: { charges, side } }: { booking: Booking }) =>
  charges
    .filter(({ status }) => !side || !["paid", "denied", "withdrawn"].includes(status))
    .map((charge) => <ChargeCard key={charge.id} charge={charge} side={side} />);
