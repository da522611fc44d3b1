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
  const { by, amount, fromDeposit, fromPlan, charged, reason, at } = decision;
  return (
    <TintedCard title={by === "renter" ? "Accepted by the renter" : "Decision"}>
      {reason ? <Text variant="bodyLarge">{reason}</Text> : null}
      <Muted variant="bodySmall">{describeInstant(at)}</Muted>
      {by === "renter" && (
        <>
          <FigureRow label="From the renter's deposit" value={formatCents(fromDeposit ?? 0)} />
          <FigureRow label="Charged to the renter" value={formatCents(charged)} />
        </>
      )}
      {by === "admin" && amount > 0 && fromDeposit !== null && fromPlan !== null && (
        <WhoPays fromDeposit={fromDeposit} fromPlan={fromPlan} />
      )}
      <Divider />
      <FigureRow strong label="To the owner" value={formatCents(amount)} />
    </TintedCard>
  );
}

const EarlierVersion = ({
  amount,
  description,
  photos,
  answer,
  answerPhotos,
  replacedAt,
}: Claim["earlier"][number]) => (
  <TintedCard title={`Earlier version: ${formatCents(amount)}`}>
    <Muted variant="bodySmall">Changed by the owner {describeInstant(replacedAt)}</Muted>
    <Text variant="bodyMedium">{description}</Text>
    <PhotoStrip urls={photos} label="Earlier claim photo" width={88} />
    <Text variant="titleSmall">How the renter answered it</Text>
    <Text variant="bodyMedium">{answer}</Text>
    <PhotoStrip urls={answerPhotos} label="Renter's earlier photo" width={88} />
  </TintedCard>
);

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
        <Muted>
          {claim.decision ? "None was given." : claim.earlier.length > 0 ? "None yet to this version." : "None yet."}
        </Muted>
      )}
      <PhotoStrip urls={claim.answerPhotos} label="Renter's photo" width={88} />
    </TintedCard>
    {[...claim.earlier].reverse().map((version, index) => (
      <EarlierVersion key={index} {...version} />
    ))}
  </>
);
