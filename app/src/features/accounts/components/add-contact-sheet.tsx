import { useState } from "react";
import { Text } from "react-native-paper";

import { type Channel, type CodeSent, channelOf, contactProofSchema, signInRoutes } from "@peer-rental/core/accounts";

import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useAddContact } from "../api/account";
import { useSendCode } from "../api/sessions";
import { CONTACT_FIELDS, describeCodeSent } from "../labels";

interface SheetProps {
  channel: Channel;
  onClose: () => void;
}

// The server would take either kind, and an email address typed here as a phone number would replace the wrong one.
const contactOn = (channel: Channel) =>
  signInRoutes.sendCode.body.refine(({ contact }) => channelOf(contact) === channel, {
    path: ["contact"],
    error: `Enter your ${CONTACT_FIELDS[channel].label.toLowerCase()}.`,
  });

function ContactStep({ channel, onSent, onClose }: SheetProps & { onSent: (sent: CodeSent) => void }) {
  const { control, submit } = useSchemaForm(contactOn(channel), { defaultValues: { contact: "" } });
  const sendCode = useSendCode();
  const send = submit((body) => sendCode.mutateAsync({ body }).then(onSent));
  const field = CONTACT_FIELDS[channel];
  return (
    <SubmitSheet
      title={`New ${field.label.toLowerCase()}`}
      control={control}
      button={{ label: "Send code", onPress: send }}
      onClose={onClose}
    >
      <TextField
        {...field}
        control={control}
        name="contact"
        hint="We'll send a code to check that it's yours."
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={send}
      />
    </SubmitSheet>
  );
}

function CodeStep({ sent, onClose }: { sent: CodeSent; onClose: () => void }) {
  const { control, submit } = useSchemaForm(contactProofSchema, { defaultValues: { contact: sent.contact, code: "" } });
  const addContact = useAddContact();
  const save = submit((body) => addContact.mutateAsync({ body }).then(onClose));
  return (
    <SubmitSheet title="Enter your code" control={control} button={{ label: "Save", onPress: save }} onClose={onClose}>
      <Text variant="bodyMedium">{describeCodeSent(sent)}</Text>
      <TextField
        control={control}
        name="code"
        label="Code"
        autoComplete="one-time-code"
        inputMode="numeric"
        onSubmitEditing={save}
      />
    </SubmitSheet>
  );
}

export function AddContactSheet({ channel, onClose }: SheetProps) {
  const [sent, setSent] = useState<CodeSent>();
  return sent ? (
    <CodeStep sent={sent} onClose={onClose} />
  ) : (
    <ContactStep channel={channel} onSent={setSent} onClose={onClose} />
  );
}
