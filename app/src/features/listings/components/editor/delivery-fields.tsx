import { useFieldArray } from "react-hook-form";
import { StyleSheet } from "react-native";

import { MAX_DELIVERY_OPTIONS } from "@peer-rental/core/listings";

import { MoneyField, NumberField } from "@/components/ui/form/number-fields";
import { TextField } from "@/components/ui/form/text-field";
import { PillButton } from "@/components/ui/pill-button";
import { Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Heading, Muted } from "@/components/ui/typography";

import type { EditorForm } from "./form-values";

export function DeliveryFields({ control }: Pick<EditorForm, "control">) {
  const { fields, append, remove } = useFieldArray({ control, name: "deliveryOptions" });
  const add = () => append({ label: fields.length === 0 ? "Local delivery" : "", maxMiles: 10, fee: 0 });
  return (
    <>
      <Heading>Delivery</Heading>
      {fields.length === 0 && <Muted>Pickup only, unless you add an option.</Muted>}
      {fields.map(({ id }, position) => (
        <TintedCard key={id}>
          <TextField control={control} name={`deliveryOptions.${position}.label`} label="Delivery name" />
          <Row style={styles.pair}>
            <Fill>
              <NumberField control={control} name={`deliveryOptions.${position}.maxMiles`} label="Up to (miles)" />
            </Fill>
            <Fill>
              <MoneyField control={control} name={`deliveryOptions.${position}.fee`} label="Fee" />
            </Fill>
          </Row>
          <PillButton
            kind="text"
            label="Remove"
            spokenLabel={`Remove delivery option ${position + 1}`}
            onPress={() => remove(position)}
          />
        </TintedCard>
      ))}
      {fields.length < MAX_DELIVERY_OPTIONS && (
        <PillButton kind="outlined" icon="truck-outline" label="Add a delivery option" onPress={add} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
