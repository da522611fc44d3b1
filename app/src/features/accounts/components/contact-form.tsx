import { Text } from "react-native-paper";

import { type CodeSent, signInRoutes } from "@peer-rental/core/accounts";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { Muted } from "@/components/ui/typography";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useMarketplace } from "../api/marketplace";
import { useSendCode } from "../api/sessions";
import { CONTACT_FIELDS } from "../labels";
import { offerRetry } from "../offer-retry";
import { EntryFrame } from "./entry-frame";
import { PageLinks } from "./page-links";

const EITHER = { label: "Email or phone", autoComplete: "username", inputMode: "email" } as const;

interface ContactFormProps {
  /** Why signing in is needed just now. */
  reason?: string;
  contact: string;
  onSent: (sent: CodeSent) => void;
  onBack: () => void;
}

export function ContactForm({ reason, contact, onSent, onBack }: ContactFormProps) {
  const { control, submit } = useSchemaForm(signInRoutes.sendCode.body, { defaultValues: { contact } });
  const { signInBy } = useMarketplace();
  const onlyChannel = signInBy.length === 1 ? signInBy[0] : undefined;
  const sendCode = useSendCode();
  const send: () => void = submit((body) =>
    sendCode.mutateAsync({ body }).then(
      onSent,
      offerRetry(() => send()),
    ),
  );

  return (
    <EntryFrame title="Sign in" onBack={onBack}>
      <ScrollBody>
        {reason ? <Callout message={reason} /> : null}
        <Text variant="bodyLarge">
          We’ll send you a code, so there is no password. If you’re new, it starts your account.
        </Text>
        <TextField
          control={control}
          name="contact"
          {...(onlyChannel ? CONTACT_FIELDS[onlyChannel] : EITHER)}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={send}
        />
        <Muted>By continuing, you agree to our terms of use and privacy notice.</Muted>
        <PageLinks />
      </ScrollBody>
      <ActionBar primary={{ label: "Send code", busy: sendCode.isPending, onPress: send }}>
        <FormProblem control={control} />
      </ActionBar>
    </EntryFrame>
  );
}
