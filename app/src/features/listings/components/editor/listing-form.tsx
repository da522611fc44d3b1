import {
  CONDITION_LABELS,
  type ListingEntry,
  MAX_LISTING_PHOTOS,
  conditionSchema,
  listingEntrySchema,
} from "@peer-rental/core/listings";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { ChoiceField } from "@/components/ui/form/choices";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { LinkRow } from "@/components/ui/rows";
import { Heading, Muted } from "@/components/ui/typography";
import { PhotosField } from "@/features/media/components/photos-field";
import { useGo } from "@/hooks/use-go";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { showToast } from "@/lib/toast";

import { useCreateListing, useEditListing } from "../../api/listings";
import { CATEGORY_CHOICES } from "../../labels";
import { DeliveryFields } from "./delivery-fields";
import { type FormValues, type StartingValues, changesToSend, withoutHiddenPrices } from "./form-values";
import { PickupFields } from "./pickup-fields";
import { PriceFields, type RenderPriceAdvice } from "./price-fields";
import { usePickupPoint } from "./use-pickup-point";

const CONDITION_CHOICES = conditionSchema.options.map((value) => ({ value, label: CONDITION_LABELS[value] }));

interface ListingFormProps {
  /** The listing being edited. Without it, the form makes a new one. */
  id?: string;
  /** The listing that a new one is a copy of. */
  copyOf?: string;
  start: StartingValues;
  draft: string;
  renderPriceAdvice?: RenderPriceAdvice;
}

export function ListingForm({ id, copyOf, start, draft, renderPriceAdvice }: ListingFormProps) {
  const go = useGo();
  const create = useCreateListing();
  const edit = useEditListing({ quiet: true });
  const form = useSchemaForm<FormValues, ListingEntry>(listingEntrySchema, { defaultValues: start, draft });
  const { control, formState } = form;
  const { isSubmitting } = formState;
  const pickup = usePickupPoint(control);

  const save = form.submit(async (entry, changes) => {
    const saved = await (id
      ? edit.mutateAsync({ params: { id }, body: changesToSend(entry, changes) })
      : create.mutateAsync({ body: { ...withoutHiddenPrices(entry), copyOf } }));
    go.goBack();
    if (id) showToast("Listing saved.");
    else
      showToast("Your listing is live.", {
        label: "Block dates",
        run: () => go.navigate("Calendar", { id: saved.id }),
      });
  });

  async function discard() {
    const question = { title: "Discard what you entered?", message: "This can't be undone.", destructive: true };
    if (
      form.hasChanges() &&
      !(await askToConfirm({ ...question, confirmLabel: "Discard", cancelLabel: "Keep editing" }))
    )
      return;
    await form.discardDraft();
    go.goBack();
  }

  return (
    <>
      <ScrollBody>
        <PhotosField control={control} name="photos" label="Photos" max={MAX_LISTING_PHOTOS} cover />
        <TextField control={control} name="title" label="Title" placeholder="What is it, and what size?" />
        <ChoiceField control={control} name="category" label="Category" choices={CATEGORY_CHOICES} />
        <ChoiceField control={control} name="condition" label="Condition" choices={CONDITION_CHOICES} />
        <TextField
          control={control}
          name="description"
          label="Description"
          placeholder="Optional: what's included, and what a renter should bring"
          multiline
        />
        <PriceFields form={form} point={pickup.point} renderPriceAdvice={renderPriceAdvice} />
        <PickupFields form={form} pickup={pickup} />
        <DeliveryFields control={control} />
        <Heading>Tracking</Heading>
        <TextField
          control={control}
          name="trackerId"
          label="GPS tracker ID"
          placeholder="Optional"
          hint="The ID printed on the device."
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Heading>Availability</Heading>
        {id ? (
          <LinkRow
            icon="calendar-month-outline"
            label="Calendar"
            note="Block dates and set opening hours"
            onPress={() => go.navigate("Calendar", { id })}
          />
        ) : (
          <Muted>
            {copyOf ? "It keeps the original’s opening hours and rules. " : ""}Every day starts free. Once it’s
            published, block dates in its calendar.
          </Muted>
        )}
      </ScrollBody>
      <ActionBar
        secondary={{ label: "Cancel", onPress: () => void discard() }}
        primary={{ label: id ? "Save" : "Publish", busy: isSubmitting, onPress: save }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
