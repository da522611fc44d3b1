import { Text } from "react-native-paper";

import { type UserReport, reasonBody } from "@peer-rental/core/moderation";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { showOutcome } from "@/components/ui/overlay/prompts";
import { useGo } from "@/hooks/use-go";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useSendReport } from "../api/flags";

const PROMPTS = {
  listing: "Tell us if this listing is misleading, unsafe, stolen or not allowed.",
  user: "Tell us if this person was abusive, asked to be paid outside the app or isn't who they say.",
  message: "Tell us what is wrong with this message. Our staff will see it, and nothing else from the conversation.",
  review: "Tell us if this review is abusive, gives away private details or isn't about the rental.",
};

export function ReportForm({ subject, id }: Omit<UserReport, "reason">) {
  const go = useGo();
  const { control, submit, discardDraft } = useSchemaForm(reasonBody, {
    defaultValues: { reason: "" },
    draft: `report:${id}`,
  });
  const sendReport = useSendReport();

  const send = submit(async ({ reason }) => {
    await sendReport.mutateAsync({ body: { subject, id, reason } });
    go.goBack();
    void showOutcome({ title: "Report sent", message: "Thank you. Our support staff will look into it." });
  });

  return (
    <>
      <ScrollBody>
        <Text variant="bodyLarge">{PROMPTS[subject]}</Text>
        <TextField
          control={control}
          name="reason"
          label="What happened?"
          hint="Only support staff see this, and who sent it."
          multiline
        />
        <Callout message="For trouble with a booking, use “Report a problem” on that booking. That holds its payout until we have settled it." />
      </ScrollBody>
      <ActionBar
        secondary={{ label: "Cancel", onPress: () => void discardDraft().then(() => go.goBack()) }}
        primary={{ label: "Send report", busy: sendReport.isPending, onPress: send }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
