import { useWatch } from "react-hook-form";

import { z } from "zod";

import { type PricePlan, fitsInWeek, percentMoreSchema, plannedRate } from "@peer-rental/core/calendar";
import { dayPriceSchema } from "@peer-rental/core/listings";
import { type Cents, formatPrice } from "@peer-rental/core/money";
import type { Tariff } from "@peer-rental/core/pricing";
import { countOf } from "@peer-rental/core/text";
import { type Span, describeSpan } from "@peer-rental/core/time";

import { describeWeekdays } from "@/components/dates/months";
import { ChoiceField } from "@/components/ui/form/choices";
import { MoneyField, PercentField } from "@/components/ui/form/number-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { ToggleField } from "@/components/ui/form/toggle";
import { Muted } from "@/components/ui/typography";
import { useSchemaForm } from "@/hooks/use-schema-form";

const WAYS = [
  { value: "price", label: "A price" },
  { value: "more", label: "% more" },
  { value: "less", label: "% less" },
  { value: "usual", label: "The usual" },
] as const;

const typedNumber = z.union([z.number(), z.string()]).nullable();
const valuesSchema = z.object({
  way: z.enum(WAYS.map(({ value }) => value)),
  rateDay: typedNumber,
  percent: typedNumber,
  weekly: z.boolean(),
});

/** Only the number that is on show is checked. */
const formSchema = valuesSchema.transform(({ way, rateDay, percent, weekly }, context) => {
  if (way === "usual") return { rateDay: null, weekly };
  const isPrice = way === "price";
  const signed = way === "less" && typeof percent === "number" ? -percent : percent;
  const { data, error } = isPrice ? dayPriceSchema.safeParse(rateDay) : percentMoreSchema.safeParse(signed);
  if (!error) return isPrice ? { rateDay: data, weekly } : { percentMore: data, weekly };
  context.addIssue({ code: "custom", path: [isPrice ? "rateDay" : "percent"], message: error.issues[0]?.message });
  return z.NEVER;
});

/** `$40`, or `$25 to $90`. */
const describeRange = (prices: Cents[]) =>
  [...new Set([Math.min(...prices), Math.max(...prices)])].map(formatPrice).join(" to ");

interface PriceSheetProps {
  /** Whole days. */
  span: Span;
  /** Of each selected listing. */
  tariffs: Tariff[];
  onSave: (plan: PricePlan) => Promise<unknown>;
  onClose: () => void;
}

export function PriceSheet({ span, tariffs, onSave, onClose }: PriceSheetProps) {
  const usual = tariffs.map(({ rateDay }) => rateDay);
  const { control, submit } = useSchemaForm(formSchema, {
    // One price seldom suits both a ladder and a trailer.
    defaultValues: { way: new Set(usual).size > 1 ? "more" : "price", rateDay: null, percent: null, weekly: false },
  });
  const values = useWatch({ control });
  const plan = formSchema.safeParse(values).data;
  const save = submit((chosen) => onSave({ ...span, ...chosen }));

  const now = `Usually ${describeRange(usual)} a day.`;
  const planned = plan && usual.map((rate) => plannedRate({ ...span, ...plan }, rate) ?? rate);
  const number = { control, autoFocus: true, onSubmitEditing: save };
  return (
    <SubmitSheet
      title={`Price ${describeSpan(span)}${tariffs.length > 1 ? ` on ${countOf(tariffs.length, "listing")}` : ""}`}
      control={control}
      button={{ label: "Save price", onPress: save }}
      onClose={onClose}
    >
      <ChoiceField control={control} name="way" label="Charge" choices={WAYS} />
      {values.way === "price" && <MoneyField {...number} name="rateDay" label="Price for each day" hint={now} />}
      {(values.way === "more" || values.way === "less") && (
        <PercentField
          {...number}
          name="percent"
          inputMode="numeric"
          label={`Percent ${values.way} than the daily rate`}
          hint={planned ? `${now} This makes it ${describeRange(planned)}.` : now}
        />
      )}
      {fitsInWeek(span) && (
        <ToggleField control={control} name="weekly" label="Repeat weekly" hint={`Every ${describeWeekdays(span)}`} />
      )}
      <Muted variant="bodySmall">Bookings and requests keep the prices that they were made at.</Muted>
    </SubmitSheet>
  );
}
