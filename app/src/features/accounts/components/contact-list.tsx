import { useState } from "react";
import { Text } from "react-native-paper";

import { CHANNELS, type Channel, channelOf, contactsOf, describeContact } from "@peer-rental/core/accounts";

import { ScrollBody } from "@/components/screens/scroll-body";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { PillButton } from "@/components/ui/pill-button";
import { Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";

import { useMe, useRemoveContact } from "../api/account";
import { useMarketplace } from "../api/marketplace";
import { CONTACT_FIELDS } from "../labels";
import { AddContactSheet } from "./add-contact-sheet";

function ContactCard({ channel }: { channel: Channel }) {
  const held = contactsOf(useMe());
  const isOffered = useMarketplace().signInBy.includes(channel);
  const remove = useRemoveContact();
  const [isAdding, setIsAdding] = useState(false);
  const contact = held.find((one) => channelOf(one) === channel);
  const { label } = CONTACT_FIELDS[channel];
  const noun = label.toLowerCase();
  if (!contact && !isOffered) return null;

  async function confirmRemoval() {
    const message = "You won't be able to sign in with it, and no notice will be sent to it.";
    if (await askToConfirm({ title: `Remove your ${noun}?`, message, confirmLabel: "Remove", destructive: true })) {
      remove.mutate({ params: { channel } });
    }
  }

  return (
    <TintedCard title={label}>
      {contact ? <Text variant="bodyLarge">{describeContact(contact)}</Text> : <Muted>You haven’t added one.</Muted>}
      <Row wrap>
        {isOffered && (
          <PillButton
            kind={contact ? "outlined" : "filled"}
            label={contact ? "Change" : `Add ${noun}`}
            spokenLabel={`${contact ? "Change" : "Add"} ${noun}`}
            onPress={() => setIsAdding(true)}
          />
        )}
        {held.length > 1 && (
          <PillButton
            kind="text"
            label="Remove"
            spokenLabel={`Remove ${noun}`}
            busy={remove.isPending}
            onPress={() => void confirmRemoval()}
          />
        )}
      </Row>
      {isAdding && <AddContactSheet channel={channel} onClose={() => setIsAdding(false)} />}
    </TintedCard>
  );
}

export const ContactList = () => (
  <ScrollBody>
    <Text variant="bodyLarge">
      You sign in with these, and we send your notices to them. Other users never see them.
    </Text>
    {CHANNELS.map((channel) => (
      <ContactCard key={channel} channel={channel} />
    ))}
  </ScrollBody>
);
