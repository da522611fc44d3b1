import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";

import { type Flag, needsSettling } from "@peer-rental/core/moderation";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { TintedCard } from "@/components/ui/tinted-card";
import { Heading } from "@/components/ui/typography";
import { PhotoStrip } from "@/features/media/components/photo-strip";
import { useGo } from "@/hooks/use-go";

import { useCloseFlag, useFlag } from "../api/flags";
import { FlagHeading } from "./flag-heading";
import { ReasonSheet } from "./reason-sheet";
import { AccountLink, SubjectLinks } from "./subject-links";

function FlagActions({ flag }: { flag: Flag }) {
  const { id, bookingId } = flag;
  const go = useGo();
  const closeFlag = useCloseFlag();
  const [isClosing, setIsClosing] = useState(false);

  if (needsSettling(flag)) {
    const [noun, screen, id] = bookingId
      ? (["booking", "AdminBooking", bookingId] as const)
      : (["sale", "Sale", flag.saleId ?? ""] as const);
    const [label, effect] =
      flag.kind === "charge"
        ? ["Open the charge", "Deciding the charge closes this flag."]
        : [`Settle the ${noun}`, `The payout is held. Settling the ${noun} closes this flag.`];
    return (
      <ActionBar primary={{ label, onPress: () => go.navigate(screen, { id }) }}>
        <Text variant="bodyMedium">{effect}</Text>
      </ActionBar>
    );
  }
  return (
    <>
      <ActionBar primary={{ label: "Close flag", onPress: () => setIsClosing(true) }} />
      {isClosing && (
        <ReasonSheet
          title="Close this flag"
          message="Say what you found and did. Only support staff see it."
          confirmLabel="Close flag"
          draft={`close-flag:${id}`}
          onSend={(reason) => closeFlag.mutateAsync({ params: { id }, body: { reason } }).then(() => go.goBack())}
          onClose={() => setIsClosing(false)}
        />
      )}
    </>
  );
}

interface FlagDetailProps {
  id: string;
  listingAction: (listingId: string) => ReactNode;
  reviewAction: (reviewId: string) => ReactNode;
}

export const FlagDetail = ({ id, listingAction, reviewAction }: FlagDetailProps) => (
  <Loaded query={useFlag(id)} skeleton={<CardSkeletons count={2} />}>
    {(flag) => (
      <>
        <ScrollBody>
          <TintedCard>
            <FlagHeading flag={flag} />
            <Text variant="bodyLarge">{flag.reason}</Text>
            <PhotoStrip urls={flag.photos} label="Reported photo" />
          </TintedCard>
          {flag.resolution ? <Callout tone="success" title="Closed" message={flag.resolution} /> : null}
          <View>
            <Heading>About</Heading>
            <SubjectLinks {...flag} />
            {[flag.payer, flag.owner].map(
              (person) => person && person.id !== flag.user?.id && <AccountLink key={person.id} person={person} />,
            )}
          </View>
          {flag.listingId ? listingAction(flag.listingId) : null}
          {flag.reviewId && flag.status === "open" ? reviewAction(flag.reviewId) : null}
          {flag.reporter && (
            <View>
              <Heading>Raised by</Heading>
              <AccountLink person={flag.reporter} />
            </View>
          )}
        </ScrollBody>
        {flag.status === "open" && <FlagActions flag={flag} />}
      </>
    )}
  </Loaded>
);
