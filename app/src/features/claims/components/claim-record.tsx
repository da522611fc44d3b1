import { Divider, Text } from "react-native-paper";

import type { Claim } from "@peer-rental/core/claims";
import { formatCents } from "@peer-rental/core/money";

import { PersonLine } from "@/components/ui/portrait";
import { FigureRow } from "@/components/ui/rows";
import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { CLAIM_BADGES } from "@/features/bookings/labels";
import { PhotoStrip } from "@/features/media/components/photo-strip";
import { describeInstant } from "@/utils/instants";

export const ClaimHead = ({ claim }: { claim: Claim }) => (
  <Row>
    <Fill>
      <Text variant="titleLarge">{formatCents(claim.amount)} claimed</Text>
      <Text variant="titleSmall">{claim.title}</Text>
      <Muted variant="bodySmall">Filed {describeInstant(claim.createdAt)}</Muted>
    </Fill>
    <Tag {...CLAIM_BADGES[claim.status]} />
  </Row>
);

export const WhoPays = ({ fromDeposit, fromPlan }: { fromDeposit: number; fromPlan: number }) => (
  <>
    <FigureRow label="From the renter's deposit" value={formatCents(fromDeposit)} />
    <FigureRow label="From the protection plan" value={formatCents(fromPlan)} />
  </>
);

function Decision({ decision }: { decision: NonNullable<Claim["decision"]> }) {
  const { amount, fromDeposit, fromPlan, reason, at } = decision;
  return (
    <TintedCard title="Decision">
      {reason ? <Text variant="bodyLarge">{reason}</Text> : null}
      <Muted variant="bodySmall">{describeInstant(at)}</Muted>
      {amount > 0 && fromDeposit !== null && fromPlan !== null && (
        <WhoPays fromDeposit={fromDeposit} fromPlan={fromPlan} />
      )}
      <Divider />
      <FigureRow strong label="To the owner" value={formatCents(amount)} />
    </TintedCard>
  );
}

/** The decision, if there is one, and what each side said. */
export const ClaimRecord = ({ claim }: { claim: Claim }) => (
  <>
    {claim.decision && <Decision decision={claim.decision} />}
    <TintedCard title="The owner's claim">
      <PersonLine person={claim.owner} />
      <Text variant="bodyLarge">{claim.description}</Text>
      <PhotoStrip urls={claim.photos} label="Claim photo" width={88} />
    </TintedCard>
    <TintedCard title="The renter's answer">
      <PersonLine person={claim.renter} />
      {claim.answer ? (
        <Text variant="bodyLarge">{claim.answer}</Text>
      ) : (
        <Muted>{claim.decision ? "None was given." : "None yet."}</Muted>
      )}
      <PhotoStrip urls={claim.answerPhotos} label="Renter's photo" width={88} />
    </TintedCard>
  </>
);
