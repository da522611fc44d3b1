import { Text } from "react-native-paper";

import { setStringAsync } from "expo-clipboard";

import { showToast } from "@/lib/toast";

import { ButtonPair } from "./action-bar";
import { askToConfirm } from "./overlay/prompts";
import { TintedCard } from "./tinted-card";
import { Muted } from "./typography";

interface SecretAddressCardProps {
  title: string;
  address: string;
  /** Who will need the new address if it is replaced, such as "Calendars that follow it". */
  users: string;
  isReplacing: boolean;
  onReplace: () => void;
}

/** An address that works as a password, with ways to copy it and to replace it if it leaks. */
export function SecretAddressCard({ title, address, users, isReplacing, onReplace }: SecretAddressCardProps) {
  const ofSubject = `the address of ${title.toLowerCase()}`;

  async function copy() {
    showToast(
      (await setStringAsync(address)) ? "Address copied." : "It couldn't be copied. Select the address instead.",
    );
  }

  async function replace() {
    const isConfirmed = await askToConfirm({
      title: "Replace this address?",
      message: `The old one stops working at once. ${users} will need the new one.`,
      confirmLabel: "Replace",
      destructive: true,
    });
    if (isConfirmed) onReplace();
  }

  return (
    <TintedCard>
      <Text variant="titleMedium">{title}</Text>
      <Muted selectable variant="bodySmall">
        {address}
      </Muted>
      <ButtonPair
        secondary={{
          label: "Replace",
          spokenLabel: `Replace ${ofSubject}`,
          busy: isReplacing,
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
