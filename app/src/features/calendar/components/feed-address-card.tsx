import { Text } from "react-native-paper";

import { setStringAsync } from "expo-clipboard";

import type { FeedAddresses } from "@peer-rental/core/calendar";

import { ButtonPair } from "@/components/ui/action-bar";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { showToast } from "@/lib/toast";

import { useReplaceFeedAddress } from "../api/feeds";

const SUBJECTS = { listing: "This listing", fleet: "All your listings" };

interface FeedAddressCardProps {
  listingId: string;
  scope: keyof FeedAddresses;
  address: string;
}

export function FeedAddressCard({ listingId, scope, address }: FeedAddressCardProps) {
  const replacement = useReplaceFeedAddress();
  const ofSubject = `the address of ${SUBJECTS[scope].toLowerCase()}`;

  async function copy() {
    showToast(
      (await setStringAsync(address)) ? "Address copied." : "It couldn't be copied. Select the address instead.",
    );
  }

  async function replace() {
    const isConfirmed = await askToConfirm({
      title: "Replace this address?",
      message: "The old one stops working at once. Calendars that follow it will need the new one.",
      confirmLabel: "Replace",
      destructive: true,
    });
    if (isConfirmed) replacement.mutate({ params: { id: listingId }, body: { scope } });
  }

  return (
    <TintedCard>
      <Text variant="titleMedium">{SUBJECTS[scope]}</Text>
      <Muted selectable variant="bodySmall">
        {address}
      </Muted>
      <ButtonPair
        secondary={{
          label: "Replace",
          spokenLabel: `Replace ${ofSubject}`,
          busy: replacement.isPending,
          onPress: () => void replace(),
        }}
        primary={{
          kind: "tonal",
          icon: "content-copy",
          label: "Copy",
          spokenLabel: `Copy ${ofSubject}`,
          onPress: () => void copy(),
        }}
      />
    </TintedCard>
  );
}
