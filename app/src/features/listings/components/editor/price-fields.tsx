import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import type { Category, Rates } from "@peer-rental/core/listings";
import type { Point } from "@peer-rental/core/places";

import { MoneyField } from "@/components/ui/form/number-fields";
import { ToggleField } from "@/components/ui/form/toggle";
import { Fill, Row } from "@/components/ui/stack";
import { Heading } from "@/components/ui/typography";

import type { EditorForm } from "./form-values";

/** What is known so far of the item being priced. The category is missing until the owner has chosen one. */
export interface PricingSubject extends Partial<Point> {
  category?: Category;
  title: string;
}
export type PricingHelp = (subject: PricingSubject, apply: (rates: Partial<Rates>) => void) => ReactNode;

interface PriceFieldsProps {
  form: EditorForm;
  point?: Point;
  pricingHelp?: PricingHelp;
}

const RATES = ["rateHour", "rateDay", "rateWeek"] as const;

export function PriceFields({ form: { control, setValue, formState }, point, pricingHelp }: PriceFieldsProps) {
  const [forRent, forSale, category, title] = useWatch({ control, name: ["forRent", "forSale", "category", "title"] });
  const { errors } = formState;

  function apply(rates: Partial<Rates>) {
    for (const name of RATES) {
      if (rates[name] !== undefined) setValue(name, rates[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  // A field with a problem stays in sight, so that it can be mended.
  const showsRates = forRent || errors.deposit || RATES.some((name) => errors[name]);
  return (
    <>
      <Heading>Price</Heading>
      <ToggleField control={control} name="forRent" label="For rent" />
      {showsRates ? (
        <>
          <MoneyField control={control} name="rateDay" label="Daily rate" />
          {pricingHelp?.({ category, title, lat: point?.lat, lng: point?.lng }, apply)}
          <Row style={styles.pair}>
            <Fill>
              <MoneyField control={control} name="rateHour" label="Hourly rate" placeholder="Optional" />
            </Fill>
            <Fill>
              <MoneyField control={control} name="rateWeek" label="Weekly rate" placeholder="Optional" />
            </Fill>
          </Row>
          <MoneyField
            control={control}
            name="deposit"
            label="Deposit"
            placeholder="Optional"
            hint="Held on the renter's card, and released after a clean return."
          />
        </>
      ) : null}
      <ToggleField control={control} name="forSale" label="For sale" />
      {forSale || errors.salePrice ? <MoneyField control={control} name="salePrice" label="Sale price" /> : null}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
