import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { Text } from "react-native-paper";

import { CODE_DIGITS, CODE_MINUTES, type CodeSent, signInRoutes } from "@peer-rental/core/accounts";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { useStableCallback } from "@/hooks/use-stable-callback";
import { messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { useRedeemCode, useSendCode } from "../api/sessions";
import { describeCodeSent } from "../labels";
import { offerRetry } from "../offer-retry";
import { EntryFrame } from "./entry-frame";

export function CodeForm({ sent, onBack }: { sent: CodeSent; onBack: () => void }) {
  const { contact } = sent;
  const { control, submit, reset, formState } = useSchemaForm(signInRoutes.signIn.body, {
    defaultValues: { contact, code: "", acceptsTerms: true },
  });
  const { isSubmitting } = formState;
  const redeem = useRedeemCode();
  const sendCode = useSendCode();
  const send: () => void = submit((body) => redeem.mutateAsync({ body }).catch(offerRetry(() => send())));
  const signIn = useStableCallback(() => void (isSubmitting || send()));

  // A whole code signs in by itself, whether it is typed, pasted or filled in by the phone.
  const digits = useWatch({ control, name: "code" }).replace(/\D/g, "");
  useEffect(() => {
    if (digits.length === CODE_DIGITS) signIn();
  }, [digits, signIn]);

  const sendAgain = () =>
    sendCode.mutate(
      { body: { contact } },
      {
        onSuccess() {
          reset();
          showToast("Use the new code. The old one no longer works.");
        },
        onError: (error) => showToast(messageOf(error)),
      },
    );

  return (
    <EntryFrame title="Enter your code" onBack={onBack}>
      <ScrollBody>
        <Text variant="bodyLarge">{describeCodeSent(sent)}</Text>
        <TextField
          control={control}
          name="code"
          label="Code"
          hint={
            sent.channel === "demo" ? undefined : `It has ${CODE_DIGITS} digits and works for ${CODE_MINUTES} minutes.`
          }
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          onSubmitEditing={signIn}
        />
      </ScrollBody>
      <ActionBar
        secondary={
          sent.channel === "demo"
            ? undefined
            : { label: "Send a new code", busy: sendCode.isPending, onPress: sendAgain }
        }
        primary={{ label: "Sign in", busy: redeem.isPending, onPress: signIn }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </EntryFrame>
  );
}
