import { useState } from "react";
import { Divider, Text } from "react-native-paper";

import type { AgentDraft } from "@peer-rental/core/assistant";
import { type Rates, listingChangesSchema, priceLine, ratesAfter } from "@peer-rental/core/listings";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { MoneyField } from "@/components/ui/form/number-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { Column } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useEditListing, useListing } from "@/features/listings/api/listings";
import { useGo } from "@/hooks/use-go";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { showToast } from "@/lib/toast";
import { changedFields } from "@/utils/changed-fields";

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
          {isEditing && <RatesEditor draft={draft} onClose={() => setIsEditing(false)} />}
        </>
      )}
    </Column>
  );
}

interface RatesEditorProps {
  draft: RatesDraft;
  onClose: () => void;
}

function RatesEditor(props: RatesEditorProps) {
  return (
    <Loaded fresh query={useListing(props.draft.listingId)} skeleton={<CardSkeletons count={1} lines={1} />}>
      {(listing) => <RatesSheet {...props} current={listing} />}
    </Loaded>
  );
}

function RatesSheet({ draft, current, onClose }: RatesEditorProps & { current: Rates }) {
  const editing = useEditListing({ quiet: true });
  const { control, submit } = useSchemaForm(listingChangesSchema, { defaultValues: ratesAfter(current, draft.rates) });
  const apply = submit(async (rates) => {
    await editing.mutateAsync({ params: { id: draft.listingId }, body: changedFields(current, rates) });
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
