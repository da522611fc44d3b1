import { useState } from "react";
import { useWatch } from "react-hook-form";

import { ApiError } from "@peer-rental/core/api";
import { type Listing, priceLine } from "@peer-rental/core/listings";
import { formatCents, formatPrice } from "@peer-rental/core/money";
import { priceBooking } from "@peer-rental/core/pricing";
import type { CartItem, ItemChoice, ListingPrice } from "@peer-rental/core/projects";
import { type Span, type TimedSpan, describeSpan } from "@peer-rental/core/time";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FormProblem } from "@/components/ui/form/form-problem";
import { NumberField } from "@/components/ui/form/number-fields";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted, ProblemText } from "@/components/ui/typography";
import { useMe } from "@/features/accounts/api/account";
import { useAvailability } from "@/features/calendar/api/calendars";
import { SpanPicker } from "@/features/calendar/components/span-picker";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { messageOf } from "@/lib/api-client";

import { useListingPrice } from "../api/items";
import { type ItemValues, choiceToPrice, itemFormSchema } from "../item-form";
import { DeliveryFields } from "./delivery-fields";
import { FeeRows } from "./fee-rows";
import { IdCheckNotice } from "./id-check-notice";
import { ItemLine } from "./item-line";
import { ProjectDates } from "./project-dates";
import { ProjectField } from "./project-field";

interface ItemEditorProps {
  listing: Listing;
  projectId: string | null;
  span: TimedSpan | null;
  /** The line that is being changed. Left out, one is being added. */
  item?: CartItem;
  onSave: (choice: ItemChoice, project: Pick<ItemValues, "projectId" | "name" | "quantity">) => Promise<unknown>;
}

function withQuote(price: ListingPrice, item: CartItem): ListingPrice {
  const { subtotal, chargedAs, reason } = item;
  return { ...price, ...priceBooking([{ ...price, subtotal }]), chargedAs, reason };
}

const smallPrintOf = ({ reason, deposit, tax }: ListingPrice) =>
  [reason, tax > 0 ? "Fees and tax included" : "Fees included", deposit > 0 && `${formatPrice(deposit)} deposit held`]
    .filter(Boolean)
    .join(" · ");

export function ItemEditor({ listing, projectId, span, item, onSave }: ItemEditorProps) {
  const homeZip = useMe().zip;
  const { control, setValue, submit, formState } = useSchemaForm(itemFormSchema, {
    draft: ["item", item?.id ?? listing.id, projectId, span?.start, span?.end].join(":"),
    notKept: ["span"],
    defaultValues: {
      span,
      projectId,
      quantity: 1,
      name: projectId ? "" : "My project",
      deliveryLabel: item?.deliveryLabel ?? null,
      deliveryAddress: item?.deliveryAddress ?? "",
      deliveryZip: item?.deliveryZip ?? homeZip ?? "",
    },
  });
  const values = useWatch({ control }) as ItemValues;
  // A new picker opens at the month of its dates.
  const [pickerKey, setPickerKey] = useState(0);
  const choice = choiceToPrice(values);
  const pricing = useListingPrice(listing.id, choice);

  const needsId = useAvailability(listing.id).data?.availability.rules.renterIdRequired;

  const isQuoted = item?.quotedPrice != null;
  const keepsQuote = isQuoted && values.span?.start === item.start && values.span.end === item.end;
  const price = pricing.data && keepsQuote ? withQuote(pricing.data, item) : pricing.data;
  const isRefused = pricing.error instanceof ApiError && pricing.error.status === 422;

  function jumpTo(dates: Span) {
    setValue("span", dates);
    setPickerKey(pickerKey + 1);
  }

  const save = submit(async ({ deliveryLabel, deliveryAddress, ...project }) => {
    if (choice) await onSave(deliveryLabel === null ? choice : { ...choice, deliveryAddress }, project);
  });

  return (
    <>
      <ScrollBody>
        <ItemLine title={listing.title} photo={listing.photos[0]}>
          <Muted>{priceLine(listing)}</Muted>
        </ItemLine>
        {isQuoted && (
          <Callout
            tone={keepsQuote ? "info" : "warning"}
            message={`The quoted ${formatCents(item.subtotal)} is for ${describeSpan(item)} only. With other dates, everything in the quote is priced at the listings' rates.`}
          />
        )}
        {needsId && <IdCheckNotice />}
        {!item && !span && <ProjectDates projectId={values.projectId} today={listing.today} onUse={jumpTo} />}
        <SpanPicker
          key={pickerKey}
          listing={listing}
          value={values.span}
          isDelivery={values.deliveryLabel !== null}
          onChange={(chosen) => setValue("span", chosen)}
        />
        {!item && listing.quantity > 1 && (
          <NumberField
            control={control}
            name="quantity"
            label="How many"
            inputMode="numeric"
            hint={`The owner has ${listing.quantity}.`}
          />
        )}
        <DeliveryFields control={control} options={listing.deliveryOptions} />
        {!item && <ProjectField control={control} />}
        {price && (
          <TintedCard title={values.quantity > 1 ? "Price of each" : "Price"}>
            <FigureRow label={price.chargedAs} note={price.reason} value={formatCents(price.subtotal)} />
            <FeeRows totals={price} />
          </TintedCard>
        )}
      </ScrollBody>
      <ActionBar
        secondary={
          pricing.error && !isRefused ? { label: "Try again", onPress: () => void pricing.refetch() } : undefined
        }
        primary={{
          label: item ? "Save changes" : "Add to project",
          disabled: !values.span || isRefused,
          busy: formState.isSubmitting,
          onPress: save,
        }}
      >
        <FormProblem control={control} />
        {price?.problem && price.problemCode !== "id_required" ? <ProblemText>{price.problem}</ProblemText> : null}
        {price?.warning && !price.problem ? <Callout tone="warning" message={price.warning} /> : null}
        {pricing.error ? (
          <ProblemText>{messageOf(pricing.error)}</ProblemText>
        ) : values.span ? (
          <FigureRow
            strong
            label={describeSpan(values.span)}
            note={choice ? price && smallPrintOf(price) : "Add the ZIP code to see the price"}
            value={price ? `${formatCents(price.total)}${values.quantity > 1 ? " each" : ""}` : "…"}
          />
        ) : (
          <Muted>Choose a pickup and a return to see the price.</Muted>
        )}
      </ActionBar>
    </>
  );
}
