import type { ReactNode } from "react";
import { Text, TouchableRipple } from "react-native-paper";

import type { Booking } from "@peer-rental/core/bookings";

import { ScrollBody } from "@/components/screens/scroll-body";
import { Callout } from "@/components/ui/callout";
import { PillButton } from "@/components/ui/pill-button";
import { Portrait } from "@/components/ui/portrait";
import { LinkRow } from "@/components/ui/rows";
import { Fill, Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { GAP } from "@/lib/theme";

import { otherParty } from "../labels";
import { nextStep, sideIssues } from "../outlook";
import { BookingActions } from "./booking-actions";
import { BookingMoney } from "./booking-money";
import { BookingTimeline } from "./booking-timeline";
import { ChargeCards } from "./charge-cards";
import { ClaimLinks } from "./claim-links";
import { LineDetails } from "./line-details";
import { OpenChange } from "./open-change";
import { RivalRequests } from "./rival-requests";
import { StatusLine } from "./status-line";

interface BookingDetailProps {
  booking: Booking;
  onMessage: () => void;
  isOpeningMessages: boolean;
  /** Other ways forward, shown below the items. */
  children?: ReactNode;
}

export function BookingDetail({ booking, onMessage, isOpeningMessages, children }: BookingDetailProps) {
  const go = useGo();
  const { id, side, status } = booking;
  const person = otherParty(booking);
  return (
    <>
      <ScrollBody gap={GAP}>
        <StatusLine booking={booking} />
        {sideIssues(booking).map((outlook) => (
          <Callout key={outlook.title} {...outlook} />
        ))}
        <OpenChange booking={booking} />
        <ChargeCards booking={booking} />
        <Callout {...nextStep(booking)} />
        <RivalRequests booking={booking} />
        <ClaimLinks booking={booking} onOpen={(claimId) => go.navigate("Claim", { id, claimId })} />
        {side === "owner" && status === "completed" && (
          <LinkRow icon="bank-outline" label="Payouts" onPress={() => go.navigate("Payouts")} />
        )}
        <Row>
          <Fill>
            <TouchableRipple role="button" onPress={() => go.navigate("Person", { id: person.id })}>
              <Row gap={12} style={{ paddingVertical: GAP }}>
                <Portrait person={person} size={40} />
                <Fill gap={0}>
                  <Text variant="titleSmall" numberOfLines={1}>
                    {person.displayName}
                  </Text>
                  <Muted variant="bodySmall">
                    {side === "owner" ? "Renter" : "Owner"}
                    {person.reviewCount > 0 ? ` · ★ ${person.rating.toFixed(1)}` : ""}
                    {person.idVerified ? " · ID verified" : ""}
                  </Muted>
                </Fill>
              </Row>
            </TouchableRipple>
          </Fill>
          {!person.isFormer && (
            <PillButton
              kind="tonal"
              icon="message-outline"
              label="Message"
              busy={isOpeningMessages}
              onPress={onMessage}
            />
          )}
        </Row>
        {booking.lines.map((line) => (
          <LineDetails key={line.id} booking={booking} line={line} />
        ))}
        {children}
        <BookingMoney booking={booking} />
        <BookingTimeline events={booking.timeline} />
      </ScrollBody>
      <BookingActions booking={booking} />
    </>
  );
}
