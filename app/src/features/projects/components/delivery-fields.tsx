import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

import type { DeliveryOption } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";
import { countOf } from "@peer-rental/core/text";

import { ChoiceRow } from "@/components/ui/form/choices";
import { Labelled } from "@/components/ui/form/labelled";
import { TextField } from "@/components/ui/form/text-field";

import type { ItemValues } from "../item-form";

interface DeliveryFieldsProps {
  control: Control<ItemValues>;
  options: DeliveryOption[];
}

export function DeliveryFields({ control, options }: DeliveryFieldsProps) {
  const { field } = useController({ control, name: "deliveryLabel" });
  return (
    <>
      <Labelled label="Pickup or delivery">
        <View role="radiogroup" aria-label="Pickup or delivery">
          <ChoiceRow
            label="Pick it up"
            note="Free. You get the address once the owner approves."
            selected={field.value === null}
            onPress={() => field.onChange(null)}
          />
          {options.map(({ label, fee, maxMiles }) => (
            <ChoiceRow
              key={label}
              label={label}
              note={`${fee > 0 ? formatPrice(fee) : "Free"}, within ${countOf(maxMiles, "mile")}`}
              selected={field.value === label}
              onPress={() => field.onChange(label)}
            />
          ))}
        </View>
      </Labelled>
      {field.value !== null && (
        <>
          <TextField control={control} name="deliveryAddress" label="Street address" autoComplete="street-address" />
          <TextField
            control={control}
            name="deliveryZip"
            label="ZIP code"
            inputMode="numeric"
            autoComplete="postal-code"
          />
        </>
      )}
    </>
  );
}
