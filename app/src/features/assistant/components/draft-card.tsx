import { useState } from "react";
import { Divider, Text } from "react-native-paper";

import type { AgentDraft } from "@peer-rental/core/assistant";
import { listingChangesSchema, priceLine } from "@peer-rental/core/listings";

import { MoneyField } from "@/components/ui/form/number-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { Column } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useEditListing } from "@/features/listings/api/listings";
import { useGo } from "@/hooks/use-go";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { showToast } from "@/lib/toast";

type RatesDraft = Extract<AgentDraft, { kind: "rates" }>;

export function DraftCard({ draft }: { draft: AgentDraft }) {
  const go = useGo();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Column>
      <Divider />
      {draft.kind === "reply" ? (
        <>
          <Text variant="titleSmall">Draft reply to {draft.to}</Text>
          <Muted>{draft.text}</Muted>
          <PillButton
            kind="outlined"
            label="Edit and send"
            spokenLabel={`Edit and send to ${draft.to}`}
            onPress={() => go.navigate("Conversation", { id: draft.conversationId, draft: draft.text })}
          />
        </>
      ) : (
        <>
          <Text variant="titleSmall">Draft rates for {draft.title}</Text>
          <Muted>{priceLine({ ...draft.rates, forRent: true })}</Muted>
          <PillButton
            kind="outlined"
            label="Edit and apply"
            spokenLabel={`Edit and apply to ${draft.title}`}
            onPress={() => setIsEditing(true)}
          />
          {isEditing && <RatesSheet draft={draft} onClose={() => setIsEditing(false)} />}
        </>
      )}
    </Column>
  );
}

function RatesSheet({ draft, onClose }: { draft: RatesDraft; onClose: () => void }) {
  const editing = useEditListing({ quiet: true });
  const { control, submit } = useSchemaForm(listingChangesSchema, { defaultValues: draft.rates });
  const apply = submit(async (body) => {
    await editing.mutateAsync({ params: { id: draft.listingId }, body });
    showToast(`${draft.title} has its new rates.`);
    onClose();
  });
  return (
    <SubmitSheet title={draft.title} onClose={onClose} control={control} button={{ label: "Apply", onPress: apply }}>
      <MoneyField control={control} name="rateDay" label="Daily rate" />
      <MoneyField
        control={control}
        name="rateHour"
        label="Hourly rate"
        hint="Leave it blank to rent by the day only."
      />
      <MoneyField control={control} name="rateWeek" label="Weekly rate" />
    </SubmitSheet>
  );
}
