import { useController } from "react-hook-form";

import { withoutBlanks } from "@peer-rental/core/time";

import { MoneyInput } from "@/components/ui/form/number-fields";

import type { EditorForm } from "./form-values";

const [SUNDAY, SATURDAY] = [0, 6];

/** One price for Saturday and Sunday. Prices that other weekdays were given on the calendar stay. */
export function WeekendPriceField({ control }: Pick<EditorForm, "control">) {
  const { field, formState } = useController({ control, name: "weekdayRates" });
  const rates = field.value ?? {};
  return (
    <MoneyInput
      label="Weekend price"
      placeholder="Optional"
      hint={rates[SATURDAY] === rates[SUNDAY] ? "A day, on Sat and Sun." : "Saturday's. Sunday has its own."}
      value={rates[SATURDAY] ?? null}
      problem={formState.errors.weekdayRates?.[SATURDAY]?.message}
      onChange={(price) => field.onChange(withoutBlanks({ ...rates, [SUNDAY]: price, [SATURDAY]: price }))}
    />
  );
}
