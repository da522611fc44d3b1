import { useState } from "react";
import { View } from "react-native";

import { SheetInput } from "@/components/dates/date-fields";
import { Loaded } from "@/components/screens/loaded";
import { ChoiceRow } from "@/components/ui/form/choices";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { Muted } from "@/components/ui/typography";

import { useRentalListings } from "../api/calendars";

interface ItemInputProps {
  label: string;
  value: string | undefined;
  onChange: (listingId: string | undefined) => void;
  /** Offers "All items", whose value is undefined. */
  allowsAll?: boolean;
  problem?: string;
}

/** Chooses one of the owner's rental listings. */
export function ItemInput({ label, value, onChange, allowsAll, problem }: ItemInputProps) {
  const query = useRentalListings();
  const [isOpen, setIsOpen] = useState(false);
  const everything = allowsAll ? [{ id: undefined, title: "All items" }] : [];
  const chosen = [...everything, ...(query.data ?? [])].find(({ id }) => id === value);

  function choose(id: string | undefined) {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <SheetInput
        label={label}
        icon="menu-down"
        text={chosen?.title ?? null}
        placeholder={value ? "One item" : "Choose an item"}
        problem={problem}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Choose an item" onClose={() => setIsOpen(false)}>
          <Loaded query={query}>
            {(listings) =>
              listings.length === 0 ? (
                <Muted>List an item for rent first.</Muted>
              ) : (
                <View role="radiogroup" aria-label={label}>
                  {[...everything, ...listings].map(({ id, title }) => (
                    <ChoiceRow key={id ?? title} label={title} selected={id === value} onPress={() => choose(id)} />
                  ))}
                </View>
              )
            }
          </Loaded>
        </BottomSheet>
      )}
    </>
  );
}
