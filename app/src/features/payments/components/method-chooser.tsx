import { useEffect, useState } from "react";
import { View } from "react-native";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { ChoiceRow } from "@/components/ui/form/choices";
import { Labelled } from "@/components/ui/form/labelled";
import { PillButton } from "@/components/ui/pill-button";

import { usePaymentMethods } from "../api/methods";
import { AddMethodSheet } from "./add-method-sheet";

interface MethodChooserProps {
  value: string | null | undefined;
  onChange: (methodId: string) => void;
  label?: string;
  cardsOnly?: boolean;
  problem?: string;
}

/** The user's saved methods, and a way to add one. Until one is chosen, it chooses the first that wasn't declined. */
export function MethodChooser({ value, onChange, label = "Pay with", cardsOnly, problem }: MethodChooserProps) {
  const query = usePaymentMethods();
  const [isAdding, setIsAdding] = useState(false);
  const methods = query.data?.items.filter(({ kind }) => !cardsOnly || kind === "card") ?? [];

  const firstId = (methods.find(({ wasDeclined, isWaiting }) => !wasDeclined && !isWaiting) ?? methods[0])?.id;
  useEffect(() => {
    if (!value && firstId) onChange(firstId);
  }, [value, firstId, onChange]);

  return (
    <Labelled label={label} problem={problem}>
      <Loaded query={query} skeleton={<CardSkeletons count={1} lines={1} />}>
        {() => (
          <>
            {methods.length > 0 && (
              <View role="radiogroup" aria-label={label}>
                {methods.map(({ id, label, isDefault, wasDeclined, isWaiting }) => (
                  <ChoiceRow
                    key={id}
                    label={label}
                    note={
                      isWaiting
                        ? "Waiting to be verified"
                        : wasDeclined
                          ? "Declined last time"
                          : isDefault
                            ? "Default"
                            : null
                    }
                    selected={id === value}
                    onPress={() => onChange(id)}
                  />
                ))}
              </View>
            )}
            <PillButton
              kind="tonal"
              icon="plus"
              label={cardsOnly ? "Add a card" : "Add a payment method"}
              onPress={() => setIsAdding(true)}
            />
          </>
        )}
      </Loaded>
      {isAdding && (
        <AddMethodSheet cardsOnly={cardsOnly} onAdded={({ id }) => onChange(id)} onClose={() => setIsAdding(false)} />
      )}
    </Labelled>
  );
}
