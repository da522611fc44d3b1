import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { RADIUS_CHOICES } from "@peer-rental/core/search";

import { DateRangeField } from "@/components/dates/date-fields";
import { ButtonPair } from "@/components/ui/action-bar";
import { ChoiceField } from "@/components/ui/form/choices";
import { MoneyField } from "@/components/ui/form/number-fields";
import { ToggleField } from "@/components/ui/form/toggle";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { Fill, Row } from "@/components/ui/stack";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { NO_REFINEMENTS, type Refinements, refinementsSchema } from "../filters";

const RADII = RADIUS_CHOICES.map((value) => ({ value, label: String(value) }));

interface FilterSheetProps {
  value: Refinements;
  onChange: (refinements: Refinements) => void;
  onClose: () => void;
}

export function FilterSheet({ value, onChange, onClose }: FilterSheetProps) {
  const { control, handleSubmit } = useSchemaForm(refinementsSchema, { defaultValues: value });
  const price = useWatch({ control, name: "forSale" }) ? "sale price" : "daily rate";

  function apply(refinements: Refinements) {
    onChange(refinements);
    onClose();
  }

  const buttons = (
    <ButtonPair
      secondary={{ label: "Reset", onPress: () => apply(NO_REFINEMENTS) }}
      primary={{ label: "Show results", onPress: () => void handleSubmit(apply)() }}
    />
  );
  return (
    <BottomSheet title="Filters" onClose={onClose} footer={buttons}>
      <ChoiceField control={control} name="radius" label="Radius in miles" choices={RADII} />
      <Row style={styles.pair}>
        <Fill>
          <MoneyField control={control} name="minPrice" label={`Lowest ${price}`} placeholder="Any" />
        </Fill>
        <Fill>
          <MoneyField control={control} name="maxPrice" label={`Highest ${price}`} placeholder="Any" />
        </Fill>
      </Row>
      <DateRangeField control={control} label="Dates" placeholder="Any dates" clearable />
      <ToggleField control={control} name="delivery" label="Delivery offered" />
      <ToggleField control={control} name="instantBook" label="Instant booking" />
      <ToggleField control={control} name="forSale" label="For sale" />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
