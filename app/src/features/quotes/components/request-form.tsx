import type { Person } from "@peer-rental/core/accounts";
import { QUOTE_DAYS, quoteRequestSchema } from "@peer-rental/core/quotes";

import { DateRangeField } from "@/components/dates/date-fields";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { PersonLine } from "@/components/ui/portrait";
import { StarsTag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useRequestQuote } from "../api/quotes";

export function RequestForm({ owner }: { owner: Person }) {
  const go = useGo();
  const ask = useRequestQuote();
  const { control, submit } = useSchemaForm(quoteRequestSchema, {
    defaultValues: { ownerId: owner.id, request: "" },
    draft: `quote-request:${owner.id}`,
  });
  const send = submit(async (body) => go.replace("Quote", { id: (await ask.mutateAsync({ body })).id }));

  return (
    <>
      <ScrollBody>
        <TintedCard>
          <PersonLine person={owner}>
            <StarsTag {...owner} />
          </PersonLine>
          <Muted>
            They have {QUOTE_DAYS} days to answer with items, dates and prices. Asking commits you to nothing.
          </Muted>
        </TintedCard>
        <TextField
          control={control}
          name="request"
          label="Your project"
          hint="Say what you're doing and what you think you'll need."
          multiline
        />
        <DateRangeField control={control} label="Dates (optional)" clearable />
      </ScrollBody>
      <ActionBar primary={{ label: "Send request", busy: ask.isPending, onPress: send }}>
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
