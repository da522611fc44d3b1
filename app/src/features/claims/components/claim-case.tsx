import { useState } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { isOpenClaim } from "@peer-rental/core/bookings";
import { type ClaimCase, adminClaimRoutes } from "@peer-rental/core/claims";
import { formatCents } from "@peer-rental/core/money";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { LinkRow } from "@/components/ui/rows";
import { Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useBookingAction } from "@/features/bookings/api/bookings";
import { PhotoStrip } from "@/features/media/components/photo-strip";
import { ReasonSheet } from "@/features/moderation/components/reason-sheet";
import { useGo } from "@/hooks/use-go";
import { GAP } from "@/lib/theme";

import { ApprovalSheet } from "./approval-sheet";
import { ClaimHead, ClaimRecord } from "./claim-record";

function PhotoColumn({ moment, urls }: { moment: string; urls: string[] }) {
  const [width, setWidth] = useState(120);
  return (
    <Fill gap={GAP} onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}>
      <Text variant="titleSmall">At {moment}</Text>
      {urls.length === 0 && <Muted>No photos were taken.</Muted>}
      {urls.map((url, position) => (
        <PhotoStrip key={url} urls={[url]} label={`Photo ${position + 1} at ${moment},`} width={width} />
      ))}
    </Fill>
  );
}

export function ClaimCaseFile({ claim }: { claim: ClaimCase }) {
  const go = useGo();
  const deny = useBookingAction(adminClaimRoutes.deny);
  const [sheet, setSheet] = useState<"approve" | "deny">();
  const close = () => setSheet(undefined);
  const isOpen = isOpenClaim(claim);
  return (
    <>
      <ScrollBody gap={GAP}>
        <ClaimHead claim={claim} />
        <LinkRow
          icon="calendar-check-outline"
          label="The booking"
          note={isOpen ? `${formatCents(claim.depositHeld)} of deposit is held` : null}
          onPress={() => go.navigate("AdminBooking", { id: claim.bookingId })}
        />
        <ClaimRecord claim={claim} />
        <TintedCard title="Before and after">
          <Row style={styles.columns}>
            <PhotoColumn moment="handover" urls={claim.handoverPhotos} />
            <PhotoColumn moment="return" urls={claim.returnPhotos} />
          </Row>
        </TintedCard>
      </ScrollBody>
      {isOpen && (
        <ActionBar
          secondary={{ label: "Deny", onPress: () => setSheet("deny") }}
          primary={{ label: "Approve", onPress: () => setSheet("approve") }}
        />
      )}
      {sheet === "approve" && <ApprovalSheet claim={claim} onClose={close} />}
      {sheet === "deny" && (
        <ReasonSheet
          title="Deny the claim"
          message="Nothing is paid on it and the booking can complete. Both sides can read your reason."
          confirmLabel="Deny claim"
          onSend={(reason) => deny.mutateAsync({ params: { id: claim.id }, body: { reason } })}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: "flex-start" } });
