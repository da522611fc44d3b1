import { useState } from "react";
import { View } from "react-native";

import type { TestToken } from "@peer-rental/core/payments";

import { ChoiceRow } from "@/components/ui/form/choices";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { Tag } from "@/components/ui/tag";
import { Muted, ProblemText } from "@/components/ui/typography";
import { messageOf } from "@/lib/api-client";

export interface TokenOption {
  token: TestToken;
  label: string;
  note: string;
}

export const TestModeTag = () => <Tag tone="warning" label="Test mode" />;

interface TokenSheetProps {
  title: string;
  options: TokenOption[];
  saving: { isPending: boolean; error: Error | null };
  onSave: (token: string) => void;
  onClose: () => void;
}

/** The provider's sheet. It gives a token, so no card or account number ever passes through the app. */
export function TokenSheet({ title, options, saving, onSave, onClose }: TokenSheetProps) {
  const [chosen, setChosen] = useState(options[0]?.token ?? "");
  const footer = (
    <>
      {saving.error && <ProblemText>{messageOf(saving.error)}</ProblemText>}
      <PillButton label="Save" icon="lock" busy={saving.isPending} onPress={() => onSave(chosen)} />
    </>
  );
  return (
    <BottomSheet title={title} eyebrow={<TestModeTag />} footer={footer} onClose={onClose}>
      <Muted>No real money moves, so there is no number to type. Choose how it should behave.</Muted>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ token, label, note }) => (
          <ChoiceRow
            key={token}
            label={label}
            note={note}
            selected={token === chosen}
            onPress={() => setChosen(token)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
