import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import type { Category, Rates } from "@peer-rental/core/listings";
import type { Point } from "@peer-rental/core/places";
import { MONTH_DAYS } from "@peer-rental/core/pricing";

import { MoneyField, NumberField } from "@/components/ui/form/number-fields";
import { ToggleField } from "@/components/ui/form/toggle";
import { Fill, Row } from "@/components/ui/stack";
import { Heading } from "@/components/ui/typography";
import { useMe } from "@/features/accounts/api/account";

import type { EditorForm } from "./form-values";
import { WeekendPriceField } from "./weekend-price-field";

/** The item is undefined until the owner has chosen its category. */
export type RenderPriceAdvice = (
  item: (Point & { category: Category; title: string }) | undefined,
  apply: (rates: Rates) => void,
  rateDay: number | undefined,
) => ReactNode;

interface PriceFieldsProps {
  form: EditorForm;
  point?: Point;
  renderPriceAdvice?: RenderPriceAdvice;
}

const RATES = ["rateHour", "rateDay", "rateWeek"] as const;

export function PriceFields({ form: { control, setValue, formState }, point, renderPriceAdvice }: PriceFieldsProps) {
  const [forRent, forSale, category, title, rateDay] = useWatch({
    control,
    name: ["forRent", "forSale", "category", "title", "rateDay"],
  });
  const { errors } = formState;

  const home = useMe();
  const { lat, lng } = point ?? home;
  const item = category && lat !== null && lng !== null ? { category, title, lat, lng } : undefined;

  function apply(rates: Rates) {
    // A rate that the advice leaves out stays as it is.
    for (const name of RATES) if (rates[name]) setValue(name, rates[name], { shouldValidate: true });
  }

  // A field with a problem stays in sight, so that it can be mended.
  const showsRates =
    forRent ||
    errors.quantity ||
    errors.deposit ||
    errors.rateMonth ||
    errors.weekdayRates ||
    RATES.some((name) => errors[name]);
  return (
    <>
      <Heading>Price</Heading>
      <ToggleField control={control} name="forRent" label="For rent" />
      {showsRates ? (
        <>
          <MoneyField control={control} name="rateDay" label="Daily rate" />
          {renderPriceAdvice?.(item, apply, typeof rateDay === "number" ? rateDay : undefined)}
          <Row style={styles.pair}>
            <Fill>
              <MoneyField control={control} name="rateHour" label="Hourly rate" placeholder="Optional" />
            </Fill>
            <Fill>
              <MoneyField control={control} name="rateWeek" label="Weekly rate" placeholder="Optional" />
            </Fill>
          </Row>
          <Row style={styles.pair}>
            <Fill>
              <WeekendPriceField control={control} />
            </Fill>
            <Fill>
              <MoneyField
                control={control}
                name="rateMonth"
                label="Monthly rate"
                placeholder="Optional"
                hint={`For ${MONTH_DAYS} days.`}
              />
            </Fill>
          </Row>
          <MoneyField
            control={control}
            name="deposit"
            label="Deposit"
            placeholder="Optional"
            hint="Held on the renter's card, and released after a clean return."
          />
          <NumberField
            control={control}
            name="quantity"
            label="Quantity"
            inputMode="numeric"
            hint="If you have several just like it. Renters see one listing."
          />
        </>
      ) : null}
      <ToggleField control={control} name="forSale" label="For sale" />
      {forSale || errors.salePrice ? <MoneyField control={control} name="salePrice" label="Sale price" /> : null}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
