import { useState } from "react";
import { StyleSheet } from "react-native";

import { type RulesAndTerms, checkRules, rulesAndTermsSchema } from "@peer-rental/core/calendar";
import { countOf } from "@peer-rental/core/text";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { ChoiceGroup } from "@/components/ui/form/choices";
import { FormProblem } from "@/components/ui/form/form-problem";
import { NumberField } from "@/components/ui/form/number-fields";
import { TextField } from "@/components/ui/form/text-field";
import { ToggleField } from "@/components/ui/form/toggle";
import { Fill, Row } from "@/components/ui/stack";
import { Heading, Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { showToast } from "@/lib/toast";

import { useChangeRules, useRules } from "../api/rules";
import { OtherListingsInput } from "./other-listings-input";
import { HandoverDaysField, UsualHoursField, WeekdayHoursField } from "./rule-fields";

const formSchema = rulesAndTermsSchema.superRefine(checkRules);

const SHARING = [
  { value: false, label: "All these rules" },
  { value: true, label: "Only what I changed" },
];

function Form({ listingId, saved }: { listingId: string; saved: RulesAndTerms }) {
  const go = useGo();
  const change = useChangeRules();
  const [otherIds, setOtherIds] = useState<string[]>([]);
  const [onlyChanges, setOnlyChanges] = useState(false);
  const { control, submit, discardDraft } = useSchemaForm(formSchema, {
    defaultValues: saved,
    draft: `rules:${listingId}`,
  });

  const save = submit(async (rules, changes) => {
    const listingIds = [listingId, ...otherIds];
    const sharesAll = otherIds.length > 0 && !onlyChanges;
    await change.mutateAsync({ body: { ...(sharesAll ? rules : changes), listingIds } });
    showToast(otherIds.length > 0 ? `Rules saved for ${countOf(listingIds.length, "listing")}.` : "Rules saved.");
    go.goBack();
  });
  const cancel = () => void discardDraft().then(() => go.goBack());

  const whole = { control, inputMode: "numeric" } as const;
  return (
    <>
      <ScrollBody>
        <Heading>Opening hours</Heading>
        <UsualHoursField control={control} />
        <HandoverDaysField control={control} />
        <WeekdayHoursField control={control} />

        <Heading>Length of a rental</Heading>
        <Row style={styles.pair}>
          <Fill>
            <NumberField {...whole} name="minDays" label="Fewest days" placeholder="Any" />
          </Fill>
          <Fill>
            <NumberField {...whole} name="maxDays" label="Most days" />
          </Fill>
        </Row>
        <Muted variant="bodySmall">Leave the fewest days empty to allow rentals by the hour.</Muted>

        <Heading>Time to get ready</Heading>
        <NumberField
          {...whole}
          name="noticeHours"
          label="Hours of notice"
          hint="From a request to its pickup. At 0, today can be booked."
        />
        <NumberField
          {...whole}
          name="turnaroundHours"
          label="Hours between rentals"
          hint="For cleaning or charging. At 24, a rental that ends on Friday leaves Saturday clear."
        />
        <NumberField {...whole} name="horizonDays" label="Days ahead" hint="How far from today a rental may start." />

        <Heading>Who can book</Heading>
        <ToggleField
          control={control}
          name="instantBook"
          label="Instant booking"
          hint="Free dates are approved and paid for at checkout, without waiting for you."
        />
        <ToggleField
          control={control}
          name="renterIdRequired"
          label="Require a checked ID"
          hint="Renters have their ID checked by support before they can book."
        />
        <TextField
          control={control}
          name="rentalTerms"
          label="Rental terms (optional)"
          hint="Renters accept these at checkout, and each booking keeps the text that was accepted."
          multiline
        />

        <Heading>Your other listings</Heading>
        <OtherListingsInput listingId={listingId} value={otherIds} onChange={setOtherIds} />
        {otherIds.length > 0 && (
          <ChoiceGroup label="They get" choices={SHARING} value={onlyChanges} onChange={setOnlyChanges} />
        )}
        <Muted variant="bodySmall">Bookings that you have approved stay as they are.</Muted>
      </ScrollBody>
      <ActionBar
        secondary={{ label: "Cancel", onPress: cancel }}
        primary={{ label: "Save rules", busy: change.isPending, onPress: save }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}

export function RulesForm({ listingId }: { listingId: string }) {
  return (
    <Loaded fresh query={useRules(listingId)}>
      {(saved) => <Form listingId={listingId} saved={saved} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
