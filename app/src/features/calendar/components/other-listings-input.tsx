import { useState } from "react";
import { View } from "react-native";

import { countOf } from "@peer-rental/core/text";

import { SheetInput } from "@/components/dates/date-fields";
import { Loaded } from "@/components/screens/loaded";
import { ChoiceRow } from "@/components/ui/form/choices";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { Muted } from "@/components/ui/typography";
import { toggled } from "@/utils/toggled";

import { useRentalListings } from "../api/calendars";

interface OtherListingsProps {
  /** The listing that is being edited, and so is not offered. */
  listingId: string;
  value: string[];
  onChange: (ids: string[]) => void;
}

const Checklist = ({ listingId, value, onChange }: OtherListingsProps) => (
  <Loaded query={useRentalListings()}>
    {(listings) => {
      const others = listings.filter(({ id }) => id !== listingId);
      if (others.length === 0) return <Muted>You have no other listings for rent.</Muted>;
      const hasAll = value.length === others.length;
      return (
        <View>
          <ChoiceRow
            role="checkbox"
            label="All my listings"
            selected={hasAll}
            onPress={() => onChange(hasAll ? [] : others.map(({ id }) => id))}
          />
          {others.map(({ id, title }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              label={title}
              selected={value.includes(id)}
              onPress={() => onChange(toggled(value, id))}
            />
          ))}
        </View>
      );
    }}
  </Loaded>
);

export function OtherListingsInput(props: OtherListingsProps) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const { length } = props.value;
  return (
    <>
      <SheetInput
        label="Also apply to"
        icon="format-list-checks"
        text={length > 0 ? countOf(length, "other listing") : null}
        placeholder="No other listings"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Also apply to" onClose={close} footer={<PillButton label="Done" onPress={close} />}>
          <Checklist {...props} />
        </BottomSheet>
      )}
    </>
  );
}
